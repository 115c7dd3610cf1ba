import { createSignal } from '../../utils/signal';
import type { Clock } from '../../utils/waiting';

/** Runs at the real speed, and can also jump ahead. */
export function createSkippableClock() {
  let skipped = 0;
  const timers = new Set<{ at: number; fire: () => void }>();
  const now = () => Date.now() + skipped;
  const clock: Clock = {
    now,
    after(ms, run) {
      const stop = () => {
        clearTimeout(handle);
        timers.delete(timer);
      };
      const fire = () => {
        stop();
        skipped += Math.max(0, timer.at - now());
        run();
      };
      const timer = { at: now() + ms, fire };
      const handle = setTimeout(fire, ms);
      timers.add(timer);
      return stop;
    },
  };
  const skip = (ms: number) => {
    const until = now() + ms;
    for (;;) {
      const [next] = [...timers].sort((a, b) => a.at - b.at);
      if (!next || next.at > until) break;
      next.fire();
    }
    skipped += Math.max(0, until - now());
  };
  return { ...clock, skip };
}

export function createSwitchableDevice() {
  const state = { online: true, foreground: true };
  const onlineChanges = createSignal<boolean>();
  const foregroundChanges = createSignal<boolean>();
  return {
    isOnline: () => state.online,
    isForeground: () => state.foreground,
    onOnlineChange: onlineChanges.subscribe,
    onForegroundChange: foregroundChanges.subscribe,
    setOnline: (online: boolean) => onlineChanges.emit((state.online = online)),
    setForeground: (foreground: boolean) =>
      foregroundChanges.emit((state.foreground = foreground)),
  };
}
