export { withdrawSend } from './send';
