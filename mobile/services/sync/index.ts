export { createLiveConnection, type LiveConnection } from './connection';
export { followLiveEvents } from './liveEvents';
