import { sql } from 'drizzle-orm';
import { afterEach, expect, it, vi } from 'vitest';
import { declareVideo, signIn } from '../../../../testing/scenarios';
import { DAY_MS, startTestServer } from '../../../testing';
import { forThisTest } from '../../../testing/temporary';
import { createTestClock } from '../../../testing/testClock';
import { createLog } from '../log';
import { Sweeps } from '../sweeps';

const MINUTE_MS = 60_000;

afterEach(() => vi.useRealTimers());

function watchSweeps() {
  vi.useFakeTimers();
  const clock = createTestClock();
  const sweeps = new Sweeps(clock, createLog('silent'));
  const daysAhead: number[] = [];
  sweeps.add('by age', 10 * MINUTE_MS, async () =>
    daysAhead.push((clock.now().getTime() - Date.now()) / DAY_MS)
  );
  const pass = (minutes: number) =>
    vi.advanceTimersByTimeAsync(minutes * MINUTE_MS);
  return { clock, sweeps, daysAhead, pass };
}

it('runs no sweep during a minute in which the clock is ahead, whenever that is', async () => {
  for (let minute = 0; minute < 20; minute += 0.5) {
    const { clock, sweeps, daysAhead, pass } = watchSweeps();
    if (minute > 0) {
      sweeps.start();
      await pass(minute);
    }
    clock.advanceDays(30);
    if (minute === 0) sweeps.start();
    await pass(1);
    clock.advanceDays(-30);
    await pass(30);
    await sweeps.stop();
    expect(daysAhead.length).toBeGreaterThan(1);
    expect(daysAhead.filter(Boolean)).toEqual([]);
  }
});

it('believes a clock that stays where it was put', async () => {
  const { clock, sweeps, daysAhead, pass } = watchSweeps();
  sweeps.start();
  clock.advanceDays(30);
  await pass(10);
  await sweeps.stop();
  expect(daysAhead).toEqual([30]);
});

it('runs upkeep within a minute of the start and then on time, also after a failure', async () => {
  const { sweeps, pass } = watchSweeps();
  const upkeep = vi.fn().mockRejectedValue(new Error('Disk full'));
  sweeps.addUpkeep('upkeep', 10 * MINUTE_MS, upkeep);
  sweeps.start();
  await pass(1);
  expect(upkeep).toHaveBeenCalledTimes(1);
  await pass(30);
  expect(upkeep).toHaveBeenCalledTimes(4);
  await sweeps.stop();
});

it('processes a video whose job was queued while the clock was ahead', async () => {
  const server = await forThisTest(startTestServer());
  const { db, jobs } = server.platform;
  const video = await declareVideo(await signIn(server.url));
  const enqueue = jobs.enqueue.bind(jobs);
  const queued = vi.spyOn(jobs, 'enqueue');
  queued.mockImplementationOnce(async (tx, ...job) => {
    await enqueue(tx, ...job);
    await tx.execute(
      sql`UPDATE pgboss.job SET created_on = now() + interval '30 days', start_after = now() + interval '30 days'`
    );
  });
  await db.execute(
    sql`UPDATE pgboss.queue SET monitor_claim_on = now() + interval '30 days'`
  );
  const finished = video.finish();
  await expect.poll(() => queued).toHaveResolved();

  await server.runSweeps();
  expect(await finished).toMatchObject({ status: 'ready' });
  const { rows } = await db.execute(
    sql`SELECT name FROM pgboss.queue WHERE monitor_claim_on > now() + interval '1 day'`
  );
  expect(rows).toEqual([]);
});
