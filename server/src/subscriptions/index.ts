export {
  findMailbox,
  requireOwnMailbox,
  saveSubscription,
  type Mailbox,
} from './mailbox';
export { setPlanByOperator, type PlanOrder } from './operator';
export { standingAt, type Standing } from './periods';
export { registerSubscriptions } from './routes';
