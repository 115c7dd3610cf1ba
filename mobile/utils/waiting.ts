export interface Clock {
  now(): number;
  /** Returns the function that calls it off. */
  after(ms: number, run: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
};

/** Stops waiting for `work` on an abort, whether or not it can be stopped. */
export function unlessAborted<Result>(
  signal: AbortSignal,
  work: () => Promise<Result>
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const abort = (): void => reject(new Error('The attempt was called off.'));
    if (signal.aborted) return abort();
    signal.addEventListener('abort', abort);
    work()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', abort));
  });
}

export function sleep(clock: Clock, ms: number): Promise<void> {
  return new Promise(resolve =>
    ms > 0 ? clock.after(ms, resolve) : resolve()
  );
}
