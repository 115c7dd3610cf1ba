import { createDecipheriv } from 'node:crypto';
import { appendFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listKeys } from '../../../../server/testing/videos/support';
import { generateClip } from '../../../../testing/clips';
import { startThread } from '../../../../testing/scenarios';
import {
  isUpload,
  newThreadWith,
  onceOn,
  openRig,
  setUpWorld,
} from '../../../testing/outbox/rig';
import { replyTo } from '../../../testing/outbox/sends';
import { mayArriveAnyway } from '../queue';
import { newSealKey, sealPart } from '../../upload/seal';

const world = setUpWorld();
const clip = readFileSync(await generateClip());
const HALF = 30_001;

type Rig = Awaited<ReturnType<typeof openRig>>;

/** A draft that has been filming for that long, with `HALF` bytes stored. */
async function film(rig: Rig, seconds = 11) {
  const path = world.path(`${crypto.randomUUID()}.mp4`);
  writeFileSync(path, clip.subarray(0, HALF));
  const id = await rig.app.addDraft(path);
  await rig.app.records.change(id, ({ draft }) => ({
    draft: { ...draft!, startedAt: rig.clock.now() - seconds * 1000 },
  }));
  const changed = () => rig.app.outbox.headStart.draftChanged(id);
  const stored = async () => (await rig.app.records.read(id)).draft!;
  const video = async () =>
    rig.account.call('GET', `/videos/${(await stored()).headStart?.videoId}`);
  changed();
  return {
    id,
    path,
    stored,
    video,
    finish() {
      appendFileSync(path, clip.subarray(HALF));
      changed();
    },
    serverHas: (bytes: number) =>
      expect
        .poll(async () => (await video()).body.received)
        .toEqual([[0, bytes]]),
    send: (target = newThreadWith(world.business)) =>
      rig.app.outbox.send({
        draftId: id,
        target,
      }),
    async discard() {
      const draft = await stored();
      await rig.app.records.change(id, () => ({}));
      rig.app.outbox.headStart.draftDiscarded(draft);
      return draft.headStart!;
    },
  };
}

async function expectOneMessage(rig: Rig, id: string) {
  await rig.drain();
  expect(await rig.threads()).toHaveLength(1);
  const messages = await rig.messages(id);
  expect(messages).toMatchObject([
    { video: { status: 'ready', durationSec: 2 } },
  ]);
  return messages[0].video!;
}

test('parts that are sealed apart, at any offsets, decrypt as one file', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(clip.length), { maxLength: 6 }),
      async cuts => {
        const key = newSealKey();
        const edges = [0, ...cuts.sort((a, b) => a - b), clip.length];
        const parts = await Promise.all(
          edges
            .slice(1)
            .map((end, at) =>
              sealPart(key, edges[at], new Blob([clip]).slice(edges[at], end))
            )
        );
        const sealed = Buffer.from(await new Blob(parts).arrayBuffer());
        const cipher = createDecipheriv(
          'aes-256-ctr',
          Buffer.from(key, 'hex'),
          Buffer.alloc(16)
        );
        expect(cipher.update(sealed).equals(clip)).toBe(true);
      }
    ),
    { seed: 13, numRuns: 30 }
  );
});

test('what went up while filming is not sent again, and the business sees nothing before Send', async () => {
  const rig = await openRig(world.server);
  const draft = await film(rig);
  await draft.serverHas(HALF);
  draft.finish();
  await draft.serverHas(clip.length);
  expect((await world.business.holder.ok('GET', '/threads')).items).toEqual([]);

  const { videoId } = await draft.send();
  expect((await expectOneMessage(rig, draft.id)).id).toBe(videoId);
  expect(rig.proxy.uploadedBytes).toBe(clip.length);
});

test('the key stays on the device until the send has its turn', async () => {
  const rig = await openRig(world.server);
  const thread = await startThread(rig.account, world.business);
  const draft = await film(rig);
  draft.finish();
  await draft.serverHas(clip.length);
  rig.proxy.link.fault = onceOn(() => true, { kind: 'block' });
  const target = replyTo(thread.id);
  const text = await rig.app.outbox.send({ target, text: 'First' });
  await rig.reaches(text.id, 'retrying');

  const { id, videoId } = await draft.send(target);
  const keyless = { id: videoId, sealed: true };
  expect(await rig.account.ok('POST', '/videos', keyless)).toMatchObject({
    isKeyless: true,
  });
  expect(rig.stored(id)?.state.status).toBe('queued');

  await rig.drain();
  expect((await rig.messages(thread.id)).slice(1)).toMatchObject([
    { text: 'First' },
    { video: { id: videoId } },
  ]);
});

test('a false start, or a draft filmed offline, costs no data', async () => {
  const rig = await openRig(world.server);
  const short = await film(rig, 0);
  // Deciding takes no I/O here, so it is over by the next turn of the event loop.
  await setImmediate();
  rig.device.setOnline(false);
  const offline = await film(rig);
  await setImmediate();
  for (const draft of [short, offline]) {
    expect(await draft.stored()).not.toHaveProperty('headStart');
  }
  expect(rig.proxy.calls).toEqual([]);
});

test('25 retakes share no key or id, meet no limit, and leave nothing on the server', async () => {
  const rig = await openRig(world.server);
  const parts = () => listKeys(world.server.platform.storage, 'uploads/');
  const before = await parts();
  const seals = [];
  for (let count = 0; count < 25; count++) {
    const draft = await film(rig);
    // Every other one is discarded with its declaration or part still on the way.
    if (count % 2) await draft.serverHas(HALF);
    else
      await expect
        .poll(draft.stored, { interval: 1 })
        .toHaveProperty('headStart');
    seals.push(await draft.discard());
  }
  expect(new Set(seals.flatMap(seal => Object.values(seal))).size).toBe(50);
  for (const { videoId } of seals) {
    await expect
      .poll(
        async () => (await rig.account.call('GET', `/videos/${videoId}`)).status
      )
      .toBe(404);
  }
  await expect
    .poll(async () => (await parts()).filter(key => !before.includes(key)))
    .toEqual([]);
});

describe('it can only help', () => {
  test('with the server out of reach until Send', async () => {
    const rig = await openRig(world.server);
    rig.proxy.link.fault = () => ({ kind: 'block' });
    const draft = await film(rig);
    await expect.poll(() => rig.proxy.calls).not.toEqual([]);
    draft.finish();
    expect(rig.app.outbox.store.snapshot).toMatchObject({
      sends: [],
      problem: null,
    });
    rig.proxy.link.fault = undefined;
    await draft.send();
    await expectOneMessage(rig, draft.id);
  });

  test('after a cut and a reload in mid-recording', async () => {
    const rig = await openRig(world.server);
    rig.proxy.link.fault = onceOn(isUpload, { kind: 'cut', afterBytes: 9001 });
    const draft = await film(rig);
    await draft.serverHas(HALF);
    rig.restart();
    draft.finish();
    await draft.serverHas(clip.length);
    await draft.send();
    await expectOneMessage(rig, draft.id);
    expect(rig.proxy.uploadedBytes).toBe(clip.length);
  });

  test('with a part stuck on its way at Send', async () => {
    const rig = await openRig(world.server);
    rig.proxy.link.fault = onceOn(isUpload, {
      kind: 'swallow',
      afterBytes: 9001,
    });
    const draft = await film(rig);
    await expect.poll(() => rig.proxy.uploadedBytes).toBe(9001);
    draft.finish();
    await draft.send();
    await expectOneMessage(rig, draft.id);
    expect(rig.proxy.uploadedBytes).toBe(clip.length);
  });

  test.each(['erased', 'different'])(
    'when what the server holds is %s, the clip goes plainly',
    async fault => {
      const rig = await openRig(world.server);
      const draft = await film(rig);
      await draft.serverHas(HALF);
      const { videoId } = (await draft.stored()).headStart!;
      if (fault === 'erased')
        await rig.account.ok('DELETE', `/videos/${videoId}`);
      else {
        await rig.account.ok(
          'PUT',
          `/videos/${videoId}/content`,
          Buffer.alloc(16),
          {
            'content-range': `bytes ${HALF}-${HALF + 15}/*`,
          }
        );
      }
      appendFileSync(draft.path, clip.subarray(HALF));
      const statuses = new Set<unknown>();
      rig.app.outbox.store.changes.subscribe(() =>
        statuses.add(rig.stored(draft.id)?.state.status)
      );
      await draft.send();
      expect((await expectOneMessage(rig, draft.id)).id).not.toBe(videoId);
      expect(['queued', 'sending', 'processing', undefined]).toEqual(
        expect.arrayContaining([...statuses])
      );
      expect((await rig.account.call('GET', `/videos/${videoId}`)).status).toBe(
        404
      );
    }
  );

  test('a refusal at Send keeps the clip, and a discard then empties the server', async () => {
    const rig = await openRig(world.server);
    await Promise.all(
      [1, 2, 3, 4, 5].map(() => startThread(rig.account, world.business))
    );
    const draft = await film(rig);
    draft.finish();
    await draft.serverHas(clip.length);
    const { id, videoId } = await draft.send();
    expect((await rig.reaches(id, 'refused')).state).toMatchObject({
      refusal: { code: 'open_thread_limit' },
    });
    expect(statSync(rig.disk.clips.get(id)!).size).toBe(clip.length);
    await rig.app.outbox.cancel(id);
    await rig.app.emptied();
    expect((await rig.account.call('GET', `/videos/${videoId}`)).status).toBe(
      404
    );
  });

  test('a reply that waits behind a refused new thread follows it into an open one', async () => {
    const rig = await openRig(world.server);
    const [open] = await Promise.all(
      [1, 2, 3, 4, 5].map(() => startThread(rig.account, world.business))
    );
    const { id } = await rig.app.sendFile(
      await generateClip(),
      newThreadWith(world.business)
    );
    await rig.reaches(id, 'refused');
    const reply = await film(rig);
    reply.finish();
    await reply.serverHas(clip.length);
    const { videoId } = await reply.send(replyTo(id));

    await rig.app.outbox.redirect(id, open.id);
    await rig.app.emptied();
    expect((await rig.messages(open.id)).slice(1)).toMatchObject([
      { id },
      { id: reply.id, video: { id: videoId } },
    ]);
  });

  test('a send made offline is canceled offline, at once and with no warning', async () => {
    const rig = await openRig(world.server);
    const draft = await film(rig);
    await draft.serverHas(HALF);
    rig.device.setOnline(false);
    const send = await draft.send();
    expect(mayArriveAnyway(send)).toBe(false);
    await rig.app.outbox.cancel(send.id);
    await rig.app.emptied();
    expect(rig.disk.clips.size).toBe(0);
    // The device only believes itself offline, so the one try at deleting it gets through.
    await expect
      .poll(
        async () =>
          (await rig.account.call('GET', `/videos/${send.videoId}`)).status
      )
      .toBe(404);
  });
});
