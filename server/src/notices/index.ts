export { eraseMailOf } from './mailing';
export { registerNotices } from './routes';
