import { createProcessLocks, type Locks } from './processLocks';

const webLocks: Locks = {
  acquire: name =>
    new Promise((grant, fail) => {
      navigator.locks
        .request(name, () => new Promise<void>(release => grant(release)))
        .catch(fail);
    }),
  async isHeld(name) {
    const { held = [] } = await navigator.locks.query();
    return held.some(lock => lock.name === name);
  },
};

// Plain HTTP on a LAN has no Web Locks. Two tabs may then upload the same
// bytes, but the send's id still makes them one message.
export const deviceLocks = window.isSecureContext
  ? webLocks
  : createProcessLocks();
