export { actAs, lockAccount, tryLockAccount, type Acting } from './acting';
export { updateUser } from './profile';
export { registerAccounts } from './routes';
export { identify } from './signIns';
export { identityKeyOf, liftSuspension, suspendSignIns } from './suspensions';
