import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  declareVideo,
  sendText,
  type Account,
} from '../../../../testing/scenarios';
import { outcome, startProduct, threadBody } from '../../../testing/product';

const product = await startProduct();
const inboxOf = async (holder: Account) =>
  (await holder.ok('GET', '/threads')).items;

async function waitingThread() {
  const business = await product.openBusiness();
  const caller = await product.signIn();
  const video = await declareVideo(caller);
  const body = threadBody(business, video.id, 'It drips');
  const post = (changes = {}) =>
    caller.call('POST', '/threads', { ...body, ...changes });
  const { status, body: waiting } = await post();
  expect([status, waiting]).toEqual([202, { waitingFor: video.id }]);
  return { business, holder: business.holder, caller, video, body, post };
}

describe('a send that waits for its video', () => {
  test('is unseen until the last byte, then arrives once with the sender gone', async () => {
    const { holder, caller, video, body, post } = await waitingThread();
    expect(await outcome(post())).toBe(202);
    expect(await inboxOf(holder)).toEqual([]);
    expect(await outcome(holder.call('GET', `/threads/${body.id}`))).toBe(
      'not_found'
    );

    await video.finish();
    expect(await inboxOf(holder)).toMatchObject([
      { id: body.id, unread: true },
    ]);
    expect((await post({ id: body.id.toUpperCase() })).body.id).toBe(body.id);
    const { items } = await caller.ok('GET', `/threads/${body.id}/messages`);
    expect(items).toMatchObject([
      {
        id: body.message.id,
        seq: 1,
        text: 'It drips',
        video: { id: video.id },
      },
    ]);
  });

  test('keeps its category if the greeting is deleted meanwhile', async () => {
    const { business, holder, video, post } = await waitingThread();
    await holder.ok('DELETE', `/greetings/${business.greetings[0].id}`);
    expect(await outcome(post())).toBe(202);
    await video.finish();
    expect(await inboxOf(holder)).toMatchObject([
      { categoryName: 'Roof repair' },
    ]);
  });

  test('reserves nothing, is checked again when ready, and can be repeated later', async () => {
    const { business, holder, caller, video, post } = await waitingThread();
    for (let open = 0; open < 5; open++)
      await product.startThread(caller, business);
    expect((await video.finish()).status).toBe('ready');
    const inbox = await inboxOf(holder);
    expect(inbox).toHaveLength(5);
    expect(await outcome(post())).toBe('open_thread_limit');

    await holder.ok('PATCH', `/threads/${inbox[0].id}`, { status: 'closed' });
    expect(await outcome(post())).toBe(200);
  });

  test('is withdrawn once a repeat of it has been refused', async () => {
    const { holder, video, post } = await waitingThread();
    await holder.ok('PATCH', '/me/company/subscription', { renews: false });
    const { currentPeriodEnd } = await holder.ok(
      'GET',
      '/me/company/subscription'
    );
    const before = product.clock.now();
    product.clock.set(currentPeriodEnd);
    expect(await outcome(post())).toBe('not_accepting');
    product.clock.set(before);
    await video.finish();
    expect(await inboxOf(holder)).toEqual([]);
  });

  test('goes with its video when that is canceled', async () => {
    const { holder, caller, video, post } = await waitingThread();
    await caller.ok('DELETE', `/videos/${video.id}`);
    expect(await outcome(post())).toBe('not_found');
    expect(await inboxOf(holder)).toEqual([]);
  });

  test("answers with the video's failure", async () => {
    const business = await product.openBusiness();
    const caller = await product.signIn();
    const video = await declareVideo(caller, import.meta.filename);
    const post = () => caller.call('POST', '/threads', body);
    const body = threadBody(business, video.id);
    expect(await outcome(post())).toBe(202);
    const { failure } = await video.finish();
    expect((await post()).body).toEqual({ ...failure, code: 'not_a_video' });
    expect(await inboxOf(business.holder)).toEqual([]);
  });

  test('takes the new video when it starts again with one', async () => {
    const { caller, video: abandoned, body, post } = await waitingThread();
    const fresh = await declareVideo(caller);
    await post({ message: { ...body.message, videoId: fresh.id } });
    await abandoned.finish();
    await fresh.finish();
    const { items } = await caller.ok('GET', `/threads/${body.id}/messages`);
    expect(items).toMatchObject([{ video: { id: fresh.id } }]);
  });

  test('takes its seq and its reply when it is delivered, not when posted', async () => {
    const business = await product.openBusiness({ plan: 'single' });
    const { holder } = business;
    const { id } = await product.startThread(await product.signIn(), business);
    const video = await declareVideo(holder);
    const reply = { id: randomUUID(), videoId: video.id };
    const post = () => holder.call('POST', `/threads/${id}/messages`, reply);
    expect(await outcome(post())).toBe(202);
    expect((await sendText(holder, id, 'Video on its way')).seq).toBe(2);
    expect((await holder.ok('GET', `/threads/${id}`)).repliesLeft).toBe(2);

    await video.finish();
    expect((await post()).body).toMatchObject({ seq: 3, kind: 'video' });
    expect((await holder.ok('GET', `/threads/${id}`)).repliesLeft).toBe(1);
  });
});

describe('ids', () => {
  test('a video is used once, whether its send is waiting or delivered', async () => {
    const { business, caller, video, body } = await waitingThread();
    const again = () =>
      caller.call('POST', '/threads', threadBody(business, video.id));
    expect(await outcome(again())).toBe('already_sent');
    await video.finish();
    expect(await inboxOf(business.holder)).toMatchObject([{ id: body.id }]);
    expect(await outcome(again())).toBe('already_sent');
    expect(await outcome(caller.call('DELETE', `/videos/${video.id}`))).toBe(
      'already_sent'
    );

    const reuse = { id: randomUUID(), videoId: business.greetings[0].video.id };
    const reply = business.holder.call(
      'POST',
      `/threads/${body.id}/messages`,
      reuse
    );
    expect(await outcome(reply)).toBe('already_sent');
  });

  test("someone else's id is invalid, and their video is not found", async () => {
    const business = await product.openBusiness();
    const caller = await product.signIn();
    const thread = await product.startThread(caller, business);
    const text = await sendText(caller, thread.id, 'Mine');
    const { holder: other } = await product.openBusiness();
    const videoId = await product.readyVideo(other);
    const body = threadBody(business, videoId);

    for (const [path, request] of [
      ['/threads', { ...body, id: thread.id }],
      ['/threads', { ...body, message: { id: text.id, videoId } }],
      [
        '/greetings',
        { id: business.greetings[0].id, videoId, categoryName: 'Mine' },
      ],
    ] as const) {
      expect(await outcome(other.call('POST', path, request))).toBe('invalid');
    }
    const echo = { id: text.id, text: 'Mine' };
    const path = `/threads/${thread.id}/messages`;
    expect(await outcome(business.holder.call('POST', path, echo))).toBe(
      'invalid'
    );
    expect(await outcome(caller.call('POST', '/threads', body))).toBe(
      'not_found'
    );
  });
});

describe('greetings', () => {
  async function twoReplacements() {
    const business = await product.openBusiness();
    const { holder, greetings, company } = business;
    const caller = await product.signIn();
    const replace = (videoId: string) =>
      holder.call('PATCH', `/greetings/${greetings[0].id}`, { videoId });
    const onShow = async () =>
      (await caller.ok('GET', `/companies/${company.slug}`)).greetings[0].video;
    const [earlier, later] = [
      await declareVideo(holder),
      await declareVideo(holder),
    ];
    expect(await outcome(replace(later.id))).toBe(202);
    expect(await outcome(replace(earlier.id))).toBe(202);
    return { holder, caller, replace, onShow, earlier, later };
  }

  test('a new one puts the company in the directory only once it is ready', async () => {
    const company = { name: 'Patient Painting' };
    const { holder } = await product.openBusiness({ company, categories: [] });
    const found = async () =>
      (await holder.ok('GET', '/companies?q=patient')).items;
    const video = await declareVideo(holder);
    const body = {
      id: randomUUID(),
      videoId: video.id,
      categoryName: 'Interior',
    };
    expect(await outcome(holder.call('POST', '/greetings', body))).toBe(202);
    expect(await found()).toEqual([]);
    await video.finish();
    expect(await found()).toMatchObject([company]);
  });

  test('callers keep the old video until the new one is ready', async () => {
    const { caller, replace, onShow, earlier, later } = await twoReplacements();
    const old = await onShow();
    expect(await outcome(caller.call('GET', old.playbackUrl))).toBe(200);
    await earlier.finish();
    expect((await onShow()).id).toBe(earlier.id);
    expect(await outcome(caller.call('GET', old.playbackUrl))).toBe(
      'not_found'
    );
    await later.finish();
    expect((await replace(earlier.id)).body.video.id).toBe(later.id);
  });

  test('the video declared later wins, even when it is ready first', async () => {
    const { holder, replace, onShow, earlier, later } = await twoReplacements();
    await later.finish();
    await earlier.finish().catch(() => 'It is erased as it settles.');
    await expect
      .poll(() => outcome(holder.call('GET', `/videos/${earlier.id}`)))
      .toBe('not_found');
    expect((await onShow()).id).toBe(later.id);
    expect((await replace(earlier.id)).body.video.id).toBe(later.id);
  });
});
