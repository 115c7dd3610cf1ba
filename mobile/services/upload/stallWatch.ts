import type { OutboxPorts } from '../outbox/ports';

const TICK_MS = 5_000;
const QUIET_TICKS = 6;

interface StallPorts extends Pick<OutboxPorts, 'clock' | 'device'> {
  transport: { runsInBackground: boolean };
}

export interface StallWatch {
  sawProgress(): void;
  stop(): void;
}

/**
 * Calls `onStall` after 30 s without progress. It counts ticks rather than
 * reading the time, so that a spell of suspension is not taken for a stall.
 */
export function watchForStall(
  { clock, device, transport }: StallPorts,
  onStall: () => void
): StallWatch {
  let quietTicks = 0;
  let stopTimer = clock.after(TICK_MS, tick);

  function tick(): void {
    const leftToSystem =
      transport.runsInBackground &&
      !(device.isForeground() && device.isOnline());
    quietTicks = leftToSystem ? 0 : quietTicks + 1;
    if (quietTicks >= QUIET_TICKS) onStall();
    else stopTimer = clock.after(TICK_MS, tick);
  }

  return {
    sawProgress() {
      quietTicks = 0;
    },
    stop: () => stopTimer(),
  };
}
