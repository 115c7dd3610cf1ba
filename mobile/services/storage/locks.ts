/** Named locks that span the app's tabs, and end with the tab that holds them. */
export interface Locks {
  /** Waits its turn, and holds the lock until `work` ends. */
  request<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  query(): Promise<{ held?: { name?: string }[] }>;
}

/** What Web Locks do, within one process. */
export function createProcessLocks(): Locks {
  const lastInLine = new Map<string, Promise<unknown>>();
  return {
    request(name, work) {
      const mine = Promise.resolve(lastInLine.get(name)).then(work);
      const leave = (): unknown =>
        lastInLine.get(name) === ended && lastInLine.delete(name);
      const ended: Promise<unknown> = mine.then(leave, leave);
      lastInLine.set(name, ended);
      return mine;
    },
    query: async () => ({
      held: [...lastInLine.keys()].map(name => ({ name })),
    }),
  };
}

// A phone has no Web Locks, and nor has plain HTTP on a LAN. Two tabs there may
// upload the same bytes, but the send's id still makes them one message.
export const deviceLocks: Locks =
  (globalThis.navigator?.locks as Locks | undefined) ?? createProcessLocks();
