export { eraseAccount } from './eraseAccount';
export { registerErasure } from './routes';
