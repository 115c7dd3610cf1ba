export { deliverWaitingSend } from './send';
export { registerSends } from './routes';
