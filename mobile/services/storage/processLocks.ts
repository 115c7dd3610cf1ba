/** Named locks that span the app's tabs, and end with the tab that holds them. */
export interface Locks {
  /** Waits its turn, and resolves with the function that releases the lock. */
  acquire(name: string): Promise<() => void>;
  isHeld(name: string): Promise<boolean>;
}

/** Locks within one process, granted in the order asked. */
export function createProcessLocks(): Locks {
  const lastInLine = new Map<string, Promise<void>>();
  return {
    acquire(name) {
      const ahead = lastInLine.get(name) ?? Promise.resolve();
      return new Promise(grant => {
        const mine: Promise<void> = ahead.then(
          () =>
            new Promise(done =>
              grant(() => {
                if (lastInLine.get(name) === mine) lastInLine.delete(name);
                done();
              })
            )
        );
        lastInLine.set(name, mine);
      });
    },
    isHeld: async name => lastInLine.has(name),
  };
}

export async function withLock<Result>(
  locks: Locks,
  name: string,
  work: () => Promise<Result>
): Promise<Result> {
  const release = await locks.acquire(name);
  try {
    return await work();
  } finally {
    release();
  }
}
