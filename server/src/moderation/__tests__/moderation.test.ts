import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { LIVE_UNAUTHORIZED_CODE } from '@voicemail/contract';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { ApiClient } from '../../../../testing/apiClient';
import { generateClip } from '../../../../testing/clips';
import {
  declareVideo,
  sendText,
  type Account,
} from '../../../../testing/scenarios';
import { connectLive } from '../../../testing/liveClient';
import {
  outcome,
  outcomeOf,
  startProduct,
  threadBody,
} from '../../../testing/product';
import { eraseAccount } from '../../erasure';
import { MOST_SOCKETS_PER_USER, TOO_MANY_CODE } from '../../live/audience';
import { MOST_SILENT_PER_ADDRESS } from '../../live/routes';
import { waitingSends } from '../../sends/tables';
import { listCompanies, listReports, setSuspended } from '..';

const product = await startProduct({
  env: { DAILY_MESSAGES: '8', DAILY_THREADS: '4' },
});
const { platform } = product;

async function conversation() {
  const [name, owner] = [randomUUID(), randomUUID()];
  const business = await product.openBusiness({
    owner,
    company: { name: `Shop ${owner}` },
  });
  const caller = await product.signIn(name, { displayName: 'Private Name' });
  const { id } = await product.startThread(caller, business, 'Private note');
  const page = `/companies/${business.company.slug}`;
  return {
    business,
    holder: business.holder,
    caller,
    name,
    owner,
    id,
    path: `/threads/${id}`,
    page,
  };
}
type Conversation = Awaited<ReturnType<typeof conversation>>;

const postText = (sender: Account, threadId: string, id = randomUUID()) =>
  sender.call('POST', `/threads/${threadId}/messages`, { id, text: 'Hello' });
const postThread = async (
  caller: Account,
  business: Conversation['business']
) =>
  caller.call(
    'POST',
    '/threads',
    threadBody(business, await product.readyVideo(caller))
  );
const trySignIn = (name: string) =>
  outcome(
    new ApiClient(product.url).call('POST', '/auth/google', {
      idToken: `local:${name}`,
    })
  );

describe('a block', () => {
  test('refuses a caller in every thread with that company, without saying why, until it is lifted', async () => {
    const { business, holder, caller, id, path, page } = await conversation();
    const second = await product.startThread(caller, business);
    const late = await declareVideo(caller);
    await caller.ok('POST', '/threads', threadBody(business, late.id));
    const [atCaller, atHolder] = [
      await connectLive(caller),
      await connectLive(holder),
    ];

    for (let again = 0; again < 2; again++) {
      expect(await holder.ok('PATCH', path, { blocked: true })).toMatchObject({
        blocked: true,
        accepting: true,
      });
    }
    await late.finish();
    const refusal = {
      code: 'not_accepting',
      message: 'This mailbox is not accepting messages',
    };
    expect((await postText(caller, second.id)).body).toEqual(refusal);
    expect((await postThread(caller, business)).body).toEqual(refusal);
    expect((await caller.ok('GET', page)).accepting).toBe(false);
    expect(await caller.ok('PATCH', path, { blocked: false })).toMatchObject({
      blocked: false,
      accepting: false,
    });
    expect((await caller.ok('GET', `${path}/messages`)).items).toHaveLength(1);
    expect((await holder.ok('GET', '/threads')).items).toMatchObject([
      { blocked: true },
      { blocked: true },
    ]);
    await expect
      .poll(() => atCaller.events)
      .toContainEqual({ type: 'thread', threadId: second.id });
    expect(atHolder.events.filter(({ type }) => type === 'message')).toEqual(
      []
    );
    expect(
      await outcome(postThread(caller, await product.openBusiness()))
    ).toBe(200);
    expect(await outcome(postThread(await product.signIn(), business))).toBe(
      200
    );

    await holder.ok('PATCH', `/threads/${second.id}`, { blocked: false });
    expect(await outcome(postText(caller, id))).toBe(200);
    expect((await caller.ok('GET', page)).accepting).toBe(true);
  });

  test('by a caller refuses the holder, in threads started later too', async () => {
    const { business, holder, caller, id, path } = await conversation();
    await caller.ok('PATCH', path, { blocked: true });
    const later = await product.startThread(caller, business);
    expect(later.blocked).toBe(true);
    for (const threadId of [id, later.id]) {
      expect(await outcome(postText(holder, threadId))).toBe('not_accepting');
    }
    expect(await holder.ok('GET', path)).toMatchObject({
      blocked: false,
      accepting: false,
    });
    await caller.ok('PATCH', path, { blocked: false });
    expect(await outcome(postText(holder, later.id))).toBe(200);
  });

  test('outlives the blocked account, and can still be lifted', async () => {
    const { business, holder, caller, name, path } = await conversation();
    await holder.ok('PATCH', path, { blocked: true });
    await caller.ok('DELETE', '/me');
    const returned = await product.signIn(name);
    expect(await outcome(postThread(returned, business))).toBe('not_accepting');
    await holder.ok('PATCH', path, { blocked: false });
    expect(await outcome(postThread(returned, business))).toBe(200);
    expect(await outcome(holder.call('PATCH', path, { blocked: true }))).toBe(
      'invalid'
    );
  });

  test('holds when both sides block and write at once', async () => {
    const { business, holder, caller, id, path } = await conversation();
    const second = await product.startThread(caller, business);
    const body = threadBody(business, await product.readyVideo(caller));
    const replies = await Promise.all([
      holder.call('PATCH', path, { blocked: true }),
      holder.call('PATCH', `/threads/${second.id}`, { blocked: true }),
      caller.call('PATCH', `/threads/${second.id}`, { blocked: true }),
      caller.call('POST', '/threads', body),
      postText(holder, id),
    ]);
    for (const reply of replies)
      expect([200, 'not_accepting']).toContain(outcomeOf(reply));
    for (const side of [holder, caller]) {
      for (const thread of (await side.ok('GET', '/threads')).items) {
        expect(thread).toMatchObject({ blocked: true, accepting: false });
      }
    }
  });
});

describe('the operator', () => {
  test('lists reports, which keep their reason and ids but no erased name', async () => {
    const { business, holder, caller, id, path, page } = await conversation();
    const reason = 'Threats\n\u001B[2Jagain';
    await holder.ok('POST', `${path}/report`, { reason });
    await holder.ok('POST', `${path}/report`, { reason });
    await caller.ok('POST', `${page}/report`, { reason: 'Not a roofer' });
    for (const bad of [' ', 'x'.repeat(501), undefined]) {
      expect(
        await outcome(caller.call('POST', `${path}/report`, { reason: bad }))
      ).toBe('invalid');
    }
    expect(
      await outcome(caller.call('POST', '/companies/nobody/report', { reason }))
    ).toBe('not_found');
    const companySlug = business.company.slug;
    const named = { userId: caller.user.id, name: 'Private Name' };
    expect(await listReports(platform)).toMatchObject([
      {
        reporter: named,
        reported: { userId: holder.user.id },
        companySlug,
        threadId: null,
        reason: 'Not a roofer',
      },
      {
        reported: named,
        companySlug,
        threadId: id,
        reason: 'Threats [2Jagain',
      },
    ]);

    await caller.ok('DELETE', '/me');
    const kept = await listReports(platform);
    expect(kept[1]).toMatchObject({
      threadId: id,
      reported: { ...named, name: 'Deleted account' },
    });
    expect(JSON.stringify(kept)).not.toContain('Private');
  });

  test('lists companies with their plan, and the bytes of their greetings and threads', async () => {
    const { business, holder, path } = await conversation();
    const unpaid = await product.openBusiness({ plan: null });
    const [{ video }] = (await holder.ok('GET', `${path}/messages`)).items;
    let oneVideo = 0;
    for (const url of [video.playbackUrl, video.posterUrl]) {
      oneVideo += (await holder.call('GET', url)).bytes.length;
    }
    const lines = await listCompanies(platform);
    const lineOf = ({ company }: typeof business) =>
      lines.find(({ slug }) => slug === company.slug);
    expect(lineOf(business)).toMatchObject({
      owner: { userId: holder.user.id, suspended: false },
      subscription: { plan: 'tree', status: 'active' },
      diskBytes: 2 * oneVideo,
    });
    expect(lineOf(unpaid)).toMatchObject({ subscription: null, diskBytes: 0 });
  });

  test('suspends a company by its link, and restores it as it was', async () => {
    const { business, holder, caller, owner, id, path, page } =
      await conversation();
    const isListed = async () =>
      (await caller.ok('GET', `/companies?q=${owner}`)).items.length > 0;
    const live = await connectLive(holder);
    await setSuspended(platform, business.company.slug, true);
    expect(await live.closed).toBe(LIVE_UNAUTHORIZED_CODE);
    expect(await outcome(holder.call('GET', '/me'))).toBe('unauthorized');
    expect(await trySignIn(owner)).toBe('forbidden');
    expect(await isListed()).toBe(false);
    expect(await outcome(caller.call('GET', page))).toBe('not_found');
    expect(await outcome(postThread(caller, business))).toBe('not_found');
    expect(await outcome(postText(caller, id))).toBe('not_accepting');
    expect((await caller.ok('GET', path)).accepting).toBe(false);

    await setSuspended(platform, business.company.slug, false);
    expect(await trySignIn(owner)).toBe(200);
    expect(await isListed()).toBe(true);
    expect(await outcome(postText(caller, id))).toBe(200);
  });

  test("suspends a caller, whose waiting sends don't arrive, even past the account's deletion", async () => {
    const { business, holder, caller, name, path } = await conversation();
    const clip = await readFile(await generateClip());
    const uploadUrls: string[] = [];
    for (const post of [
      (videoId: string) =>
        caller.ok('POST', '/threads', threadBody(business, videoId)),
      (videoId: string) =>
        caller.ok('POST', `${path}/messages`, { id: randomUUID(), videoId }),
    ]) {
      const video = await caller.ok('POST', '/videos', {
        id: randomUUID(),
        sizeBytes: clip.length,
      });
      await post(video.id);
      uploadUrls.push(video.uploadUrl);
    }
    await setSuspended(platform, caller.user.id, true);
    for (const url of uploadUrls)
      await new ApiClient(product.url).ok('PUT', url, clip);
    const isTheirs = eq(waitingSends.senderUserId, caller.user.id);
    await expect.poll(() => platform.db.$count(waitingSends, isTheirs)).toBe(0);
    expect((await holder.ok('GET', '/threads')).items).toMatchObject([
      { lastSeq: 1, accepting: false },
    ]);

    await eraseAccount(platform, caller.user.id);
    expect(await trySignIn(name)).toBe('forbidden');
    await setSuspended(platform, caller.user.id, false);
    expect(await trySignIn(name)).toBe(200);
  });

  test.each([randomUUID(), 'no-such-link'])(
    'is told that nobody is %s',
    async who => {
      for (const suspended of [true, false]) {
        await expect(
          setSuspended(platform, who, suspended)
        ).rejects.toMatchObject({ code: 'not_found' });
      }
    }
  );
});

describe('in one day', () => {
  test("a caller's messages are limited, even sent at once, and a holder's replies are not", async () => {
    const { business, holder, caller, id } = await conversation();
    const sentId = randomUUID();
    await postText(caller, id, sentId);
    const replies = await Promise.all(
      Array.from({ length: 9 }, () => postText(caller, id))
    );
    expect(replies.map(outcomeOf).sort()).toEqual([
      ...Array(6).fill(200),
      ...Array(3).fill('daily_limit'),
    ]);
    const refused = await postThread(caller, business);
    expect([refused.status, refused.body.message]).toEqual([
      429,
      'One account can send 8 messages in a day.',
    ]);
    expect(await outcome(postText(caller, id, sentId))).toBe(200);
    for (let reply = 0; reply < 9; reply++) await sendText(holder, id, 'Hello');

    const waitMs = Number(refused.headers['retry-after']) * 1000;
    product.clock.advance(waitMs - 600_000);
    expect(await outcome(postText(caller, id))).toBe('daily_limit');
    product.clock.advance(600_000);
    expect(await outcome(postText(caller, id))).toBe(200);
  });

  test('new threads are limited before any upload, and a new account does not start again', async () => {
    const { business, caller, name } = await conversation();
    for (let more = 0; more < 3; more++)
      await product.startThread(caller, business);
    const waiting = threadBody(business, (await declareVideo(caller)).id);
    expect((await caller.call('POST', '/threads', waiting)).body).toEqual({
      code: 'daily_limit',
      message: 'One account can start 4 conversations in a day.',
    });
    await caller.ok('DELETE', '/me');
    expect(
      await outcome(postThread(await product.signIn(name), business))
    ).toBe('daily_limit');
  });

  test('reports are limited', async () => {
    const { caller, page } = await conversation();
    const report = (count: number) =>
      outcome(
        caller.call('POST', `${page}/report`, { reason: `Spam ${count}` })
      );
    for (let count = 0; count < 20; count++)
      expect(await report(count)).toBe(204);
    expect(await report(20)).toBe('daily_limit');
  });
});

describe('sockets', () => {
  async function open() {
    const socket = new WebSocket(`${product.url}/live`);
    const closed = once(socket, 'close').then(([code, why]) => [
      code,
      String(why),
    ]);
    onTestFinished(() => socket.terminate());
    await once(socket, 'open');
    return { socket, closed };
  }

  test("past one account's share are refused with a reason, until one closes", async () => {
    const account = await product.signIn();
    async function hello({ token } = account) {
      const { socket, closed } = await open();
      socket.send(JSON.stringify({ token }));
      const ready = once(socket, 'message').then(() => 'ready');
      return { socket, answer: await Promise.race([ready, closed]) };
    }
    const first = await hello();
    for (let count = 1; count < MOST_SOCKETS_PER_USER; count++) {
      expect((await hello()).answer).toBe('ready');
    }
    expect((await hello()).answer).toEqual([
      TOO_MANY_CODE,
      'One account can have 50 live connections.',
    ]);
    expect((await hello(await product.signIn())).answer).toBe('ready');
    first.socket.close();
    await expect.poll(async () => (await hello()).answer).toBe('ready');
  });

  test('that never say hello are limited by address', async () => {
    const silent = await Promise.all(
      Array.from({ length: MOST_SILENT_PER_ADDRESS + 1 }, open)
    );
    expect(await Promise.race(silent.map(({ closed }) => closed))).toEqual([
      TOO_MANY_CODE,
      'Too many connections are opening.',
    ]);
  });
});
