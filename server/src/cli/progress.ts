import type { OnProgress } from '../platform/backup/layout';

const EVERY_MS = 2000;

/** Passes on a line now and then, and none for quick work. */
export function nowAndThen(show: OnProgress): OnProgress {
  let shownAt = performance.now();
  return line => {
    if (performance.now() - shownAt < EVERY_MS) return;
    shownAt = performance.now();
    show(line);
  };
}
