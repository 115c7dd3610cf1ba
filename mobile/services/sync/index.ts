export { createLiveConnection, type LiveConnection } from './connection';
export { refreshQueries } from './refreshQueries';
