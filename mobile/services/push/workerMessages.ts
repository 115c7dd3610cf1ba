import type { PushMessage } from './types';

/** What a tab asks of the service worker. It answers a tap with a thread's id. */
export type WorkerRequest = { accountKey: string } & (
  | { type: 'show'; message: PushMessage }
  | { type: 'dismiss'; threadId?: string }
);
