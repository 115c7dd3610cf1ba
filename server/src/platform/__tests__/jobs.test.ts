import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { prepareBacking, type Backing } from '../../../testing/backing';
import { readConfig } from '../config';
import type { JobHandler } from '../jobs';
import { openPlatform, type OpenPlatform } from '../open';

let backing: Backing;
let platform: OpenPlatform;
const handlers = new Map<string, JobHandler<object>>();

async function open() {
  platform = await openPlatform(
    readConfig({ ...backing.env, LOG_LEVEL: 'silent' })
  );
  platform.jobs.work<{ id: string }>(
    'chores',
    { concurrency: 1 },
    (job, context) => handlers.get(job.id)!(job, context)
  );
  await platform.jobs.start({ isOnlyNode: true });
}

function chore(handler: JobHandler<object>) {
  const id = randomUUID();
  handlers.set(id, handler);
  return { id };
}

beforeAll(async () => {
  backing = await prepareBacking(undefined, {});
  await open();
});
afterAll(async () => {
  await platform.close();
  await backing.discard();
});

it('runs jobs and sends messages only for a transaction that commits', async () => {
  const { db, jobs, bus } = platform;
  const ran: string[] = [];
  const heard: string[] = [];
  bus.subscribe<string>('news', message => heard.push(message));

  for (const outcome of ['rollback', 'commit']) {
    await db
      .transaction(async tx => {
        const job = chore(async () => void ran.push(outcome));
        await jobs.enqueue(tx, 'chores', job);
        await bus.publish(tx, 'news', outcome);
        if (outcome === 'rollback') tx.rollback();
      })
      .catch(() => {});
  }
  await expect.poll(() => [ran, heard]).toEqual([['commit'], ['commit']]);
});

it('works through a backlog without waiting for a poll between jobs', async () => {
  // At one job to a poll, these would outlast the wait below.
  const backlog = 40;
  let done = 0;
  await platform.db.transaction(async tx => {
    for (let count = 0; count < backlog; count++) {
      await platform.jobs.enqueue(
        tx,
        'chores',
        chore(async () => void done++)
      );
    }
  });
  await expect.poll(() => done).toBe(backlog);
});

it('lets other work in between the jobs of a backlog', async () => {
  const events: string[] = [];
  await platform.db.transaction(async tx => {
    for (let count = 0; count < 10; count++) {
      const job = chore(async () => {
        events.push('job');
        setImmediate(() => events.push('other'));
      });
      await platform.jobs.enqueue(tx, 'chores', job);
    }
  });
  await expect.poll(() => events).toHaveLength(20);
  expect(events.join()).not.toContain('job,job');
});

it('runs a job again when it throws', async () => {
  const attempts: number[] = [];
  const job = chore(async (_job, { attempt }) => {
    attempts.push(attempt);
    if (attempt === 1) throw new Error('Not yet');
  });
  await platform.jobs.enqueue(platform.db, 'chores', job);
  await expect.poll(() => attempts).toEqual([1, 2]);
});

it('aborts a long job when it stops, and resumes it at the next start', async () => {
  const events: string[] = [];
  const job = chore(async (_job, { attempt, signal }) => {
    events.push(`attempt ${attempt}`);
    if (attempt > 1) return;
    await once(signal, 'abort');
    events.push('aborted');
    throw signal.reason;
  });
  await platform.jobs.enqueue(platform.db, 'chores', job);
  await expect.poll(() => events).toEqual(['attempt 1']);
  await platform.close();
  await open();
  await expect
    .poll(() => events)
    .toEqual(['attempt 1', 'aborted', 'attempt 2']);
});
