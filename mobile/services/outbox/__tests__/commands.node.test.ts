import { statSync } from 'node:fs';
import type { Greeting, Page } from '@voicemail/contract';
import { describe, expect, test } from 'vitest';
import { generateClip } from '../../../../testing/clips';
import type { ProxiedCall } from '../../../../testing/flakyProxy';
import { startNodeOutbox } from '../../../../testing/nodeOutbox';
import {
  addGreeting,
  openBusiness,
  startThread,
} from '../../../../testing/scenarios';
import { replyTo } from '../../../testing/outbox/sends';
import { writePaddedClip } from '../../../testing/outbox/paddedClip';
import {
  isUpload,
  MIB,
  newThreadWith,
  onceOn,
  openRig,
  setUpWorld,
} from '../../../testing/outbox/rig';

const world = setUpWorld();
const clip = await generateClip();
const stallOnce = () => onceOn(isUpload, { kind: 'stall', afterBytes: 9000 });
const isCompletion = ({ path }: ProxiedCall) => path.endsWith('/complete');

describe('cancel', () => {
  test('offline and never started, it goes at once with the replies behind it', async () => {
    const rig = await openRig(world.server);
    rig.device.setOnline(false);
    const { id } = await rig.app.sendFile(clip, newThreadWith(world.business));
    await rig.app.outbox.send({ target: replyTo(id), text: 'And the porch' });
    await rig.app.outbox.cancel(id);
    await rig.app.emptied();
    expect([...rig.disk.clips, ...rig.proxy.calls]).toEqual([]);
  });

  test('offline in mid-upload, it reaches the server after a restart', async () => {
    const rig = await openRig(world.server);
    rig.proxy.link.fault = stallOnce();
    const send = await rig.app.sendFile(clip, newThreadWith(world.business));
    await expect.poll(() => rig.proxy.uploadedBytes).toBe(9000);
    rig.device.setOnline(false);
    await rig.app.outbox.cancel(send.id);
    rig.restart();
    await rig.reaches(send.id, 'canceling');

    rig.proxy.link.fault = onceOn(() => true, { kind: 'dropReply' });
    rig.device.setOnline(true);
    await rig.drain();
    const video = await rig.account.call('GET', `/videos/${send.videoId}`);
    expect(video.status).toBe(404);
    expect([...(await rig.threads()), ...rig.disk.clips]).toEqual([]);
  });

  test('after the server delivered it with the sender gone, the user is told', async () => {
    const rig = await openRig(world.server);
    rig.proxy.link.fault = call => {
      if (isCompletion(call)) rig.device.setOnline(false);
      return undefined;
    };
    const { id } = await rig.app.sendFile(clip, newThreadWith(world.business));
    await expect.poll(() => rig.threads()).toHaveLength(1);
    await rig.app.outbox.cancel(id);
    rig.device.setOnline(true);
    await rig.reaches(id, 'sentAnyway');
    expect(rig.disk.clips.size).toBe(0);

    await rig.app.outbox.dismiss(id);
    expect(rig.disk.records.size).toBe(0);
  });

  test.each([
    ['dropReply', 'sentAnyway'],
    ['block', undefined],
  ] as const)('a text after a %s ends as %s', async (kind, status) => {
    const rig = await openRig(world.server);
    const thread = await startThread(rig.account, world.business);
    rig.proxy.link.fault = onceOn(() => true, { kind });
    const target = replyTo(thread.id);
    const { id } = await rig.app.outbox.send({ target, text: 'Never mind' });
    await rig.reaches(id, 'retrying');
    await rig.app.outbox.cancel(id);
    await expect.poll(() => rig.stored(id)?.state.status).toBe(status);
    expect(await rig.messages(thread.id)).toHaveLength(status ? 2 : 1);
  });
});

test("a text waits for its own thread's video, and for no other", async () => {
  const rig = await openRig(world.server);
  const other = await startThread(rig.account, world.business);
  rig.proxy.link.fault = stallOnce();
  const { id } = await rig.app.sendFile(clip, newThreadWith(world.business));
  await rig.app.outbox.send({ target: replyTo(id), text: 'Second' });
  await rig.app.outbox.send({ target: replyTo(id), text: 'Third' });
  await rig.app.outbox.send({ target: replyTo(other.id), text: 'Elsewhere' });
  await expect.poll(() => rig.messages(other.id)).toHaveLength(2);
  await expect.poll(() => rig.proxy.uploadedBytes).toBe(9000);

  rig.proxy.cutAll();
  await rig.drain();
  const texts = (await rig.messages(id)).map(({ text }) => text);
  expect(texts).toEqual([null, 'Second', 'Third']);
});

test('sending one draft twice queues it once', async () => {
  const rig = await openRig(world.server);
  rig.device.setOnline(false);
  const target = newThreadWith(world.business);
  const send = await rig.app.sendFile(clip, target);
  const again = () => rig.app.outbox.send({ target, draftId: send.id });
  expect(await again()).toEqual(send);

  rig.device.setOnline(true);
  await rig.app.emptied();
  await expect(again()).rejects.toThrow('already been sent');
  expect(await rig.threads()).toHaveLength(1);
});

test('a send stays until the cache has its result, and progress changes no list', async () => {
  const rig = await openRig(world.server);
  const large = await writePaddedClip(world.path('large.mp4'), 20 * MIB);
  let finishCaching: (() => void) | undefined;
  const app = startNodeOutbox({
    url: rig.proxy.url,
    token: rig.account.token,
    onDelivered: () => new Promise(resolve => (finishCaching = resolve)),
  });
  const { store } = app.outbox;
  await app.emptied();
  const shown: unknown[] = [];
  const percents: number[] = [];
  store.changes.subscribe(() =>
    shown.push(store.snapshot.sends[0]?.state.status)
  );
  store.progressChanges.subscribe(id => {
    const send = store.find(id);
    if (send) percents.push(store.percentSent(send));
  });

  await app.sendFile(large, newThreadWith(world.business));
  await expect.poll(() => finishCaching).toBeDefined();
  expect(shown).toEqual(['queued', 'sending', 'processing']);
  expect(percents.length).toBeGreaterThan(10);
  expect(Math.max(...percents)).toBe(99);
  finishCaching?.();
  await app.emptied();
});

describe('greetings', () => {
  async function openHolder() {
    const { holder, greetings } = await openBusiness(world.server.url);
    const list = async () =>
      (await holder.ok<Page<Greeting>>('GET', '/greetings')).items;
    return { rig: await openRig(world.server, holder), greetings, list };
  }

  test('one refused after its upload keeps its clip, and is renamed with no second upload', async () => {
    const { rig, list } = await openHolder();
    rig.proxy.link.fault = call =>
      isUpload(call)
        ? {
            kind: 'hold',
            until: addGreeting(rig.account, { categoryName: 'leak' }),
          }
        : undefined;
    const { id, videoId } = await rig.app.sendFile(clip, {
      kind: 'greeting',
      categoryName: 'Leak',
      prompt: 'The stain',
    });
    expect(await rig.reaches(id, 'refused')).toMatchObject({
      confirmedBytes: statSync(clip).size,
      state: { refusal: { code: 'duplicate_category' } },
    });

    const uploaded = rig.proxy.uploadedBytes;
    await rig.app.outbox.rename(id, 'Attic leak');
    await rig.app.emptied();
    expect(rig.proxy.uploadedBytes).toBe(uploaded);
    expect((await list())[2]).toMatchObject({
      categoryName: 'Attic leak',
      prompt: 'The stain',
      video: { id: videoId },
    });
  });

  test('a newer replacement retires an older one that did not go', async () => {
    const { rig, greetings, list } = await openHolder();
    const target = {
      kind: 'replacement',
      greetingId: greetings[0].id,
    } as const;
    rig.device.setOnline(false);
    const older = await rig.app.sendFile(clip, target);
    const newer = await rig.app.sendFile(clip, target);
    rig.disk.clips.delete(older.id);
    rig.device.setOnline(true);
    await rig.app.emptied();
    expect(await list()).toMatchObject([{ video: { id: newer.videoId } }]);
  });
});
