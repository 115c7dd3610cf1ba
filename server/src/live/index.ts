export { disconnect, publish, publishEach } from './events';
export { registerLive } from './routes';
