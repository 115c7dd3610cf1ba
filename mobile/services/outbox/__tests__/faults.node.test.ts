import { randomBytes } from 'node:crypto';
import { statSync, truncateSync, writeFileSync } from 'node:fs';
import { LIMITS } from '@voicemail/contract';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { generateClip } from '../../../../testing/clips';
import type { Fault } from '../../../../testing/flakyProxy';
import { startNodeOutbox } from '../../../../testing/nodeOutbox';
import {
  openBusiness,
  signIn,
  startThread,
} from '../../../../testing/scenarios';
import { tryDeclare } from '../../../../server/testing/videos/support';
import { forgetParts } from '../../../../server/src/videos/upload/original';
import { uploadParts } from '../../../../server/src/videos/tables';
import { describeSend } from '../statusWords';
import { Unreachable } from '../../../utils/failures';
import { createApi } from '../../api';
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
const CALLS_IN_A_SEND = 5;

test('a send takes five calls, and leaves nothing on the device', async () => {
  const rig = await openRig(world.server);
  const target = newThreadWith(world.business);
  const { id, videoId } = await rig.app.sendFile(clip, target, ' By the vent ');
  await rig.app.emptied();

  expect(rig.proxy.calls).toHaveLength(CALLS_IN_A_SEND);
  expect(await rig.messages(id)).toMatchObject([
    { id, text: 'By the vent', video: { id: videoId, status: 'ready' } },
  ]);
  expect([...rig.disk.records, ...rig.disk.clips]).toEqual([]);
});

test.each(['cut', 'silentCut'] as const)(
  'after a %s, an upload resumes at once and sends no byte twice',
  async kind => {
    const rig = await openRig(world.server);
    const large = await writePaddedClip(world.path('cut.mp4'), 20 * MIB);
    rig.proxy.link.fault = call =>
      isUpload(call) && call.bytes > 3 * MIB
        ? { kind, afterBytes: 3 * MIB }
        : undefined;
    const { id } = await rig.app.sendFile(large, newThreadWith(world.business));
    await rig.app.emptied();

    expect(await rig.messages(id)).toHaveLength(1);
    expect(rig.proxy.calls.filter(isUpload).length).toBeGreaterThan(5);
    expect(rig.proxy.uploadedBytes).toBe(20 * MIB);
  }
);

test('a restart in mid-upload sends no byte twice', async () => {
  const rig = await openRig(world.server);
  rig.proxy.link.fault = onceOn(isUpload, { kind: 'stall', afterBytes: 9000 });
  await rig.app.sendFile(clip, newThreadWith(world.business));
  await expect.poll(() => rig.proxy.uploadedBytes).toBe(9000);
  rig.restart();
  await rig.app.emptied();
  expect(rig.proxy.uploadedBytes).toBe(statSync(clip).size);
});

test('a declaration that arrives after its attempt has ended refuses nothing', async () => {
  const account = await signIn(world.server.url);
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', world.server.url);
  const api = createApi({ token: account.token, onRefused: () => {} });
  const { declareVideo, resumeVideo } = api;
  const declare = vi
    .spyOn(api, 'declareVideo')
    .mockRejectedValueOnce(new Unreachable());
  vi.spyOn(api, 'resumeVideo').mockImplementationOnce(async videoId => {
    const late = declare.mock.calls[0]![0];
    return resumeVideo(videoId).finally(() => declareVideo(late));
  });
  const app = startNodeOutbox({ url: account.url, token: account.token, api });
  onTestFinished(app.kill);

  const { id } = await app.sendFile(clip, newThreadWith(world.business));
  const status = () => app.outbox.store.find(id)?.state.status;
  await expect.poll(status).toBe('retrying');
  app.outbox.wake();
  await expect.poll(status).toBeOneOf(['refused', undefined]);
  expect(api.resumeVideo).toHaveBeenCalledOnce();
  expect(app.results).toMatchObject([{ kind: 'thread' }]);
});

test('the upload freezes for ever: it times out, then resumes', async () => {
  const rig = await openRig(world.server);
  rig.proxy.link.fault = onceOn(isUpload, { kind: 'stall', afterBytes: 9000 });
  const { id } = await rig.app.sendFile(clip, newThreadWith(world.business));
  await expect.poll(() => rig.proxy.uploadedBytes).toBe(9000);
  expect(rig.stored(id)?.state.status).toBe('sending');

  rig.clock.skip(30_000);
  await rig.drain();
  expect(await rig.messages(id)).toHaveLength(1);
});

describe('it fails at 100%', () => {
  test('an oversize clip is refused before any call, and stays a draft', async () => {
    const rig = await openRig(world.server);
    const huge = world.path('huge.mp4');
    writeFileSync(huge, '');
    truncateSync(huge, LIMITS.clipBytes + 1);
    await expect(
      rig.app.sendFile(huge, newThreadWith(world.business))
    ).rejects.toThrow('over the 3 GiB limit');
    expect(rig.proxy.calls).toEqual([]);
    expect(rig.disk.clips.size).toBe(1);
  });

  test('a sixth open thread is refused before any byte, and can join an open one', async () => {
    const rig = await openRig(world.server);
    const [open] = await Promise.all(
      [1, 2, 3, 4, 5].map(() => startThread(rig.account, world.business))
    );
    const { outbox } = rig.app;
    const { id } = await rig.app.sendFile(clip, newThreadWith(world.business));
    await outbox.send({ target: replyTo(id), text: 'And the porch' });
    expect((await rig.reaches(id, 'refused')).state).toMatchObject({
      refusal: { code: 'open_thread_limit' },
    });
    expect(rig.proxy.uploadedBytes).toBe(0);

    await outbox.redirect(id, open.id);
    await rig.app.emptied();
    expect(await rig.threads()).toHaveLength(5);
    expect((await rig.messages(open.id)).slice(1)).toMatchObject([
      { id, kind: 'video' },
      { text: 'And the porch' },
    ]);
  });
});

describe('retry sends it twice', () => {
  const calls = [...Array(CALLS_IN_A_SEND).keys()];

  test.each(calls)('the reply to call %i is dropped', async dropped => {
    const dropIn = ({ proxy }: typeof caller) => {
      const first = proxy.calls.length;
      proxy.link.fault = () =>
        proxy.calls.length - 1 === first + dropped
          ? { kind: 'dropReply' }
          : undefined;
    };
    const business = await openBusiness(world.server.url, {
      plan: 'single',
      categories: [],
    });
    const caller = await openRig(world.server);
    dropIn(caller);
    const { id } = await caller.app.sendFile(clip, newThreadWith(business));
    await caller.drain();

    const holder = await openRig(world.server, business.holder);
    dropIn(holder);
    await holder.app.sendFile(clip, replyTo(id));
    await holder.drain();

    expect(await holder.threads()).toMatchObject([{ id, repliesLeft: 2 }]);
    expect(await holder.messages(id)).toHaveLength(2);
    expect(holder.proxy.uploadedBytes).toBe(statSync(clip).size);
  });

  test('the reply to a text is dropped', async () => {
    const rig = await openRig(world.server);
    const thread = await startThread(rig.account, world.business);
    rig.proxy.link.fault = onceOn(() => true, { kind: 'dropReply' });
    await rig.app.outbox.send({ target: replyTo(thread.id), text: 'Tuesday' });
    await rig.drain();
    expect(rig.proxy.calls).toHaveLength(2);
    expect(await rig.messages(thread.id)).toHaveLength(2);
  });
});

test('a failure deletes the draft: clip, note and category outlast every retry', async () => {
  const rig = await openRig(world.server);
  rig.proxy.link.fault = () => ({ kind: 'block' });
  const target = newThreadWith(world.business);
  const { id } = await rig.app.sendFile(clip, target, 'By the vent');
  await rig.reaches(id, 'retrying', 1);
  rig.clock.skip(30_000);
  await rig.reaches(id, 'retrying', 2);
  rig.clock.skip(120_000);
  await rig.reaches(id, 'failed', 3);
  rig.clock.skip(600_000);
  await rig.reaches(id, 'failed', 4);
  rig.restart();
  await rig.reaches(id, 'failed', 5);

  rig.proxy.link.fault = undefined;
  await rig.app.outbox.retry(id);
  await rig.app.emptied();
  expect(await rig.threads()).toMatchObject([{ categoryName: 'Roof repair' }]);
  expect(await rig.messages(id)).toMatchObject([
    { text: 'By the vent', video: { durationSec: 2 } },
  ]);
});

test('processing fails with no reason: it says why, and Retry uploads afresh', async () => {
  const rig = await openRig(world.server);
  const noise = world.path('noise.mp4');
  writeFileSync(noise, randomBytes(statSync(clip).size));
  const first = await rig.app.sendFile(noise, newThreadWith(world.business));
  expect((await rig.reaches(first.id, 'refused')).state).toMatchObject({
    refusal: { code: 'not_a_video', message: expect.stringMatching(/video/) },
  });

  rig.disk.clips.set(first.id, clip);
  await rig.app.outbox.retry(first.id);
  await rig.app.emptied();
  const [message] = await rig.messages(first.id);
  expect(message.video?.id).not.toBe(first.videoId);
});

test('an upload that the server erased starts again under a new video id', async () => {
  const rig = await openRig(world.server);
  rig.proxy.link.fault = onceOn(isUpload, { kind: 'stall', afterBytes: 9000 });
  const first = await rig.app.sendFile(clip, newThreadWith(world.business));
  await expect.poll(() => rig.proxy.uploadedBytes).toBe(9000);
  rig.app.kill();
  const video = () => rig.account.call('GET', `/videos/${first.videoId}`);
  await expect.poll(async () => (await video()).body.received).toHaveLength(1);
  world.server.clock.advanceDays(LIMITS.idleUploadDays + 1);
  await world.server.runSweeps();
  expect((await video()).status).toBe(404);

  rig.restart();
  await rig.app.emptied();
  const messages = await rig.messages(first.id);
  expect(messages).toMatchObject([{ id: first.id }]);
  expect(messages[0].video?.id).not.toBe(first.videoId);
});

test('being offline is no failure, and a reconnect sends at once', async () => {
  const rig = await openRig(world.server);
  rig.proxy.link.fault = onceOn(isUpload, { kind: 'stall', afterBytes: 9000 });
  const { id } = await rig.app.sendFile(clip, newThreadWith(world.business));
  await expect.poll(() => rig.proxy.uploadedBytes).toBe(9000);
  rig.device.setOnline(false);
  await rig.reaches(id, 'queued');
  rig.clock.skip(3_600_000);
  expect(rig.stored(id)).toMatchObject({ failures: 0 });

  rig.device.setOnline(true);
  await rig.app.emptied();
  expect(await rig.messages(id)).toHaveLength(1);
});

test('an expired sign-in pauses sending without spending retries', async () => {
  const account = await signIn(world.server.url, 'returning');
  const rig = await openRig(world.server, account);
  await account.ok('DELETE', '/auth/session');
  const { id } = await rig.app.sendFile(clip, newThreadWith(world.business));
  await expect
    .poll(() => rig.stored(id))
    .toMatchObject({ announced: true, state: { status: 'queued' } });
  rig.clock.skip(3_600_000);
  expect(rig.stored(id)?.failures).toBe(0);
  expect(rig.proxy.calls).toHaveLength(1);

  const again = await signIn(world.server.url, 'returning');
  rig.restart(again.token);
  await rig.app.emptied();
  expect((await again.ok('GET', '/threads')).items).toMatchObject([{ id }]);
});

test('the daily limit keeps the clip, says until when, and Retry then sends it', async () => {
  const rig = await openRig(world.server);
  for (let count = 0; count < 10; count++) {
    const { body } = await tryDeclare(rig.account, 2 * 2 ** 30);
    await rig.account.ok('DELETE', `/videos/${body.id}`);
  }
  const { id } = await rig.app.sendFile(clip, newThreadWith(world.business));
  const send = await rig.reaches(id, 'refused');
  const inADay = expect.closeTo(Date.now() + 86_400_000, -6);
  expect(send.state).toMatchObject({
    refusal: { code: 'daily_limit', liftsAt: inADay },
  });
  expect(
    describeSend(send, { isOnline: true, percent: 0, blocker: undefined })
  ).toEqual({
    headline: 'Not sent',
    detail: expect.stringMatching(
      /20 GiB in a day\. You can retry from \w+day.* \d+:\d\d\s[AP]M\.$/
    ),
  });

  world.server.clock.advanceDays(1);
  await rig.app.outbox.retry(id);
  await rig.app.emptied();
  expect(await rig.messages(id)).toHaveLength(1);
});

test('parts that the server has lost, as to a restore, are sent again', async () => {
  const rig = await openRig(world.server);
  rig.proxy.link.fault = onceOn(isUpload, { kind: 'stall', afterBytes: 9000 });
  const { id, videoId } = await rig.app.sendFile(
    clip,
    newThreadWith(world.business)
  );
  await expect.poll(() => rig.proxy.uploadedBytes).toBe(9000);
  const { db } = world.server.platform;
  const loseParts = () =>
    db.transaction(async tx => {
      const parts = await tx.select().from(uploadParts);
      const own = parts.filter(part => part.videoId === videoId);
      await forgetParts(
        tx,
        own.map(part => part.id)
      );
    });
  // They go just after the app has been told that they are there.
  let isSpent = false;
  rig.proxy.link.fault = call =>
    !isSpent && (isSpent = isUpload(call))
      ? { kind: 'hold', until: loseParts() }
      : undefined;
  rig.proxy.cutAll();
  await rig.drain();
  expect(await rig.messages(id)).toMatchObject([{ video: { id: videoId } }]);
  expect(rig.proxy.uploadedBytes).toBe(statSync(clip).size + 9000);
});

test.each(['dropReply', 'hold'] as const)(
  'an acknowledgement lost to a %s is asked for again as soon as a live event tells of the message',
  async kind => {
    const rig = await openRig(world.server);
    const thread = await startThread(rig.account, world.business);
    rig.proxy.link.fault = onceOn(() => true, {
      kind,
      until: new Promise(() => {}),
    } as Fault);
    const { id } = await rig.app.outbox.send({
      target: replyTo(thread.id),
      text: 'Tuesday',
    });
    await expect.poll(() => rig.proxy.calls).toHaveLength(1);
    rig.app.outbox.checkOn(id);
    // Well short of the request's timeout and of the first retry wait.
    await expect
      .poll(() => rig.stored(id), { timeout: 15_000 })
      .toBeUndefined();
    expect(await rig.messages(thread.id)).toHaveLength(2);
  }
);
