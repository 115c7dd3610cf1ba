import { expect, onTestFinished, test, vi } from 'vitest';
import { createPacing } from '../pacing';

test("an account's flood waits and is then refused, while another's text goes at once", async () => {
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => clock.mockRestore());
  const waitForTurn = createPacing();
  const outcomeNow = (userId: string) =>
    Promise.race([
      waitForTurn(userId).then(
        () => 'sent',
        error => error.code
      ),
      new Promise(resolve => setImmediate(resolve, 'waits')),
    ]);

  const flood = await Promise.all(
    Array.from({ length: 250 }, () => outcomeNow('loud'))
  );
  expect([flood[0], flood[40], flood[240], flood[241]]).toEqual([
    'sent',
    'sent',
    'waits',
    'rate_limited',
  ]);
  expect(await outcomeNow('quiet')).toBe('sent');
  clock.mockReturnValue(15_000);
  expect(await outcomeNow('loud')).toBe('sent');
});
