import { statSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Message, Page, Thread } from '@voicemail/contract';
import { expect, onTestFinished, test } from 'vitest';
import { spawnServer } from '../../../../server/testing/spawnServer';
import {
  seededFaults,
  seededRandom,
  startFlakyProxy,
} from '../../../../testing/flakyProxy';
import { NodeDisk, startNodeOutbox } from '../../../../testing/nodeOutbox';
import {
  openBusiness,
  signIn,
  type Account,
} from '../../../../testing/scenarios';
import { createSkippableClock } from '../../../testing/outbox/controls';
import { replyTo } from '../../../testing/outbox/sends';
import { writePaddedClip } from '../../../testing/outbox/paddedClip';
import { isUpload, MIB, newThreadWith } from '../../../testing/outbox/rig';

const SENDS = 200;
const THREADS = 5;
const BATCH = 10;
const SEED = Number(process.env.SEED ?? 4);

/** No two clips have the same picture size, which tells them apart on arrival. */
const pictureOf = (index: number) => ({
  width: 64 + 2 * (index % 20),
  height: 64 + 2 * Math.floor(index / 20),
});

async function readThread(account: Account, threadId: string) {
  const messages: Message[] = [];
  for (let query: string | null = ''; query !== null;) {
    const page: Page<Message> = await account.ok(
      'GET',
      `/threads/${threadId}/messages${query}`
    );
    messages.unshift(...page.items);
    query = page.nextCursor && `?cursor=${encodeURIComponent(page.nextCursor)}`;
  }
  return messages;
}

test.each(['plain', 'sealed'])(
  '200 %s sends through cuts, lost replies and restarts give exactly 200 messages',
  async kind => {
    const folder = await mkdtemp(join(tmpdir(), 'voicemail-soak-'));
    const server = await spawnServer();
    const business = await openBusiness(server.url);
    const { token } = await signIn(server.url);
    const faults = seededFaults(SEED, 0.2);
    const counts: Record<string, number> = { cut: 0, dropReply: 0, block: 0 };
    const proxy = await startFlakyProxy(server.url, {
      fault(call) {
        const fault = faults(call);
        if (fault) counts[fault.kind] += 1;
        return fault;
      },
    });
    const [disk, clock] = [new NodeDisk(), createSkippableClock()];
    const launch = () =>
      startNodeOutbox({ url: proxy.url, token, disk, clock });
    let app = launch();
    onTestFinished(async () => {
      app.kill();
      await Promise.all([proxy.close(), server.stop()]);
      await rm(folder, { recursive: true });
    });

    /** Stands in for the passing minutes, and for a user who taps Retry. */
    async function hurry() {
      await sleep(25);
      for (const { id, state } of app.outbox.store.snapshot.sends) {
        expect(state.status, JSON.stringify(state)).not.toBe('refused');
        if (state.status === 'failed') await app.outbox.retry(id);
      }
      app.outbox.wake();
    }

    const random = seededRandom(SEED + 1);
    const sent: { id: string; text: string; video: object }[] = [];
    const restarts = { app: 0, server: 0 };
    const sealedIds = new Set<string>();
    let clipBytes = 0;
    let lostWithServer = 0;
    for (let first = 0; first < SENDS; first += BATCH) {
      const paths: string[] = [];
      for (let index = first; index < first + BATCH; index++) {
        // One in five has several parts.
        const size =
          MIB * (random() < 0.2 ? 9 + random() * 16 : 0.1 + random());
        const path = join(folder, `${index % BATCH}.mp4`);
        const options = { seconds: 1, ...pictureOf(index) };
        paths.push(await writePaddedClip(path, Math.round(size), options));
        clipBytes += statSync(path).size;
      }
      // A sealed one has had a head start of any length, from none to all of it.
      const draftIds: string[] = [];
      for (const path of paths) {
        const draftId = await app.addDraft(path, 10);
        draftIds.push(draftId);
        if (kind === 'plain') continue;
        app.outbox.headStart.draftChanged(draftId);
        await sleep(1 + random() * 100);
      }
      for (const draftId of draftIds) {
        const index = sent.length;
        const target =
          index < THREADS
            ? newThreadWith(business)
            : replyTo(sent[index % THREADS].id);
        const { id, sealKey, videoId } = await app.outbox.send({
          draftId,
          target,
          text: `Clip ${index}`,
        });
        if (sealKey) sealedIds.add(videoId);
        const video = { status: 'ready', ...pictureOf(index) };
        sent.push({ id, text: `Clip ${index}`, video });
      }

      const restartAtCall = proxy.calls.length + 1 + random() * 4 * BATCH;
      while (proxy.calls.length < restartAtCall) await hurry();
      const which = random() < 0.4 ? 'server' : 'app';
      restarts[which] += 1;
      if (which === 'server') {
        // A killed server keeps nothing of the parts that were still arriving.
        const arriving = proxy.calls.filter(
          call => call.isOpen && isUpload(call)
        );
        await server.restart();
        for (const call of arriving) lostWithServer += call.carriedBytes;
      } else {
        app.kill();
        app = launch();
      }
      while (disk.records.size > 0) await hurry();
    }

    const { holder } = business;
    const threads = (await holder.ok<Page<Thread>>('GET', '/threads')).items;
    const arrived = (
      await Promise.all(threads.map(({ id }) => readThread(holder, id)))
    ).flat();
    expect(threads).toHaveLength(THREADS);
    expect(arrived).toHaveLength(SENDS);
    for (const [index, expected] of sent.entries()) {
      expect(arrived.find(({ id }) => id === expected.id)).toMatchObject({
        ...expected,
        threadId: sent[index % THREADS].id,
      });
    }
    expect(disk.clips.size).toBe(0);
    // One whose declaration was lost before Send goes plainly.
    const sealed = arrived.filter(({ video }) =>
      sealedIds.has(video!.id)
    ).length;
    if (kind === 'sealed') expect(sealed).toBeGreaterThan(0.6 * SENDS);

    const sentTwice = proxy.uploadedBytes - clipBytes;
    console.info({
      ...counts,
      restarts,
      sealed,
      clipBytes,
      sentTwice,
      lostWithServer,
    });
    expect(Math.min(counts.cut, counts.dropReply)).toBeGreaterThan(20);
    expect(Math.min(restarts.app, restarts.server)).toBeGreaterThan(2);
    expect((sentTwice - lostWithServer) / clipBytes).toBeLessThanOrEqual(0.05);
  }
);

test('a large clip exhausts memory: sending 1 GB keeps the sender flat', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'voicemail-soak-'));
  const server = await spawnServer();
  const business = await openBusiness(server.url, { categories: [] });
  const { token } = await signIn(server.url);
  const app = startNodeOutbox({ url: server.url, token });
  let peak = 0;
  const watch = setInterval(() => {
    peak = Math.max(peak, process.memoryUsage().arrayBuffers);
  }, 20);
  onTestFinished(async () => {
    clearInterval(watch);
    app.kill();
    await server.stop();
    await rm(folder, { recursive: true });
  });

  const path = await writePaddedClip(join(folder, 'large.mp4'), 1e9);
  const before = process.memoryUsage().arrayBuffers;
  await app.sendFile(path, newThreadWith(business));
  await app.emptied();
  expect(app.results).toMatchObject([{ kind: 'thread' }]);
  expect(peak - before).toBeLessThan(150 * MIB);
});
