export { disconnect, publish } from './events';
export { registerLive } from './routes';
