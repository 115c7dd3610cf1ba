import { expect, test, vi } from 'vitest';
import { watchForStall } from '../upload';
import {
  createSkippableClock,
  createSwitchableDevice,
} from '../../../testing/outbox/controls';

function watch(runsInBackground: boolean) {
  const [clock, device] = [createSkippableClock(), createSwitchableDevice()];
  const onStall = vi.fn();
  const ports = { clock, device };
  return {
    clock,
    device,
    onStall,
    ...watchForStall(ports, runsInBackground, onStall),
  };
}

test('only 30 s with no progress at all is a stall', () => {
  const { clock, onStall, sawProgress } = watch(false);
  clock.skip(26_000);
  sawProgress();
  clock.skip(26_000);
  expect(onStall).not.toHaveBeenCalled();
  clock.skip(60_000);
  expect(onStall).toHaveBeenCalledTimes(1);
});

test.each(['setOnline', 'setForeground'] as const)(
  'background tasks are left to iOS after %s(false)',
  change => {
    const { clock, device, onStall } = watch(true);
    device[change](false);
    clock.skip(3_600_000);
    expect(onStall).not.toHaveBeenCalled();
    device[change](true);
    clock.skip(30_000);
    expect(onStall).toHaveBeenCalledTimes(1);
  }
);
