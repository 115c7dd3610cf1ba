export { deliverWaitingSend } from './delivery';
export { registerDeliveries } from './routes';
