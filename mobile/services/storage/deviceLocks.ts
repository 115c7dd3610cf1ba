import { createProcessLocks } from './processLocks';

export const deviceLocks = createProcessLocks();
