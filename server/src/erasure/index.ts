export { registerErasure } from './routes';
