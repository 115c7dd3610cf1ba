import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { sendText, type Account } from '../../../../testing/scenarios';
import { connectLive } from '../../../testing/liveClient';
import {
  SUBSCRIPTION,
  outcome,
  readPages,
  startProduct,
  threadBody,
} from '../../../testing/product';
import { threads } from '../tables';

const product = await startProduct();

async function conversation(plan: 'single' | 'tree' = 'tree') {
  const business = await product.openBusiness({ plan });
  const caller = await product.signIn(undefined, {
    displayName: 'Test Customer',
  });
  const { id } = await product.startThread(caller, business, 'It drips');
  return {
    business,
    holder: business.holder,
    caller,
    id,
    path: `/threads/${id}`,
  };
}

const postText = (sender: Account, threadId: string, text = 'Hello') =>
  sender.call('POST', `/threads/${threadId}/messages`, {
    id: randomUUID(),
    text,
  });
const listedIds = async (account: Account, query = '') =>
  (await account.ok('GET', `/threads${query}`)).items.map(({ id }) => id);

describe('a thread', () => {
  test("reaches the holder unread, with its category and the caller's number", async () => {
    const { holder, caller, path } = await conversation();
    const [row] = (await holder.ok('GET', '/threads')).items;
    expect(row).toMatchObject({
      side: 'holder',
      status: 'open',
      categoryName: 'Roof repair',
      unread: true,
      blocked: false,
      otherPartyDeleted: false,
      repliesLeft: null,
      lastMessage: { kind: 'video', text: 'It drips', isOwn: false },
      caller: { displayName: 'Test Customer', phone: '+14155550132' },
    });
    expect(await outcome(holder.call('GET', row.posterUrl))).toBe(200);
    const [first] = (await holder.ok('GET', `${path}/messages`)).items;
    expect(row.lastMessage.id).toBe(first.id);
    expect(row.videoDurationSec).toBe(first.video.durationSec);
    expect(await caller.ok('GET', path)).toMatchObject({
      side: 'caller',
      unread: false,
    });
  });

  test("can't be sent to one's own company, or name another's greeting", async () => {
    const { business, holder, caller } = await conversation();
    const other = await product.openBusiness();
    const own = threadBody(business, await product.readyVideo(holder));
    expect(await outcome(holder.call('POST', '/threads', own))).toBe('invalid');
    const mixed = {
      ...threadBody(business, await product.readyVideo(caller)),
      greetingId: other.greetings[0].id,
    };
    expect(await outcome(caller.call('POST', '/threads', mixed))).toBe(
      'invalid'
    );
  });

  test('keeps text as it was typed, up to 500 characters', async () => {
    const { caller, id } = await conversation();
    const typed = `<b>100%</b> '); DROP TABLE messages; --\n\\ $1 🏠`;
    expect((await sendText(caller, id, ` ${typed}\u0000 `)).text).toBe(typed);
    expect(await outcome(postText(caller, id, '🏠'.repeat(500)))).toBe(200);
    for (const text of ['x'.repeat(501), ' \n ']) {
      expect(await outcome(postText(caller, id, text))).toBe('invalid');
    }
  });

  test('stays unread while a message has come after the last one seen', async () => {
    const { holder, caller, id, path } = await conversation();
    const mark = async (body: object) =>
      (await holder.ok('PATCH', path, body)).unread;
    await sendText(caller, id, 'And the gutter');
    await sendText(holder, id, 'Looking now');
    expect(await mark({ read: true, upToSeq: 1 })).toBe(true);
    expect(await mark({ read: true, upToSeq: 2 })).toBe(false);
    expect(await mark({ read: true, upToSeq: 1 })).toBe(false);
    expect(await mark({ read: false })).toBe(true);
    expect(await mark({ read: true })).toBe(false);
    expect((await caller.ok('GET', '/me/inbox')).unread).toEqual({
      caller: 1,
      holder: 0,
    });
  });

  test('shows the sender, live, how far it was seen, which never goes back', async () => {
    const { holder, caller, id, path } = await conversation();
    await sendText(caller, id, 'And the gutter');
    const live = await connectLive(caller);
    const seenAfter = async (marks: object) => {
      await holder.ok('PATCH', path, marks);
      return (await caller.ok('GET', path)).seenUpToSeq;
    };
    await holder.ok('GET', `${path}/messages`);
    expect(await seenAfter({ read: false, upToSeq: 2 })).toBe(0);
    expect(await seenAfter({ read: true, upToSeq: 1 })).toBe(1);
    expect(await seenAfter({ read: true, upToSeq: 99 })).toBe(2);
    expect(await seenAfter({ read: false })).toBe(2);
    expect(await seenAfter({ read: true, upToSeq: 1 })).toBe(2);
    await sendText(caller, id, 'Hello?');
    expect(await seenAfter({})).toBe(2);
    expect(await seenAfter({ read: true })).toBe(3);
    expect((await holder.ok('GET', path)).seenUpToSeq).toBe(0);
    await expect
      .poll(() => live.events.map(({ type }) => type))
      .toEqual(['thread', 'thread', 'message', 'thread']);
  });

  test("is closed by the holder only, and reopened by the caller's next message", async () => {
    const { holder, caller, id, path } = await conversation();
    const close = { status: 'closed' };
    expect(await outcome(caller.call('PATCH', path, close))).toBe('forbidden');
    await holder.ok('PATCH', path, close);
    await sendText(holder, id, 'All done');
    expect(await listedIds(holder, '?status=closed')).toEqual([id]);
    await sendText(caller, id, 'It drips again');
    expect(await listedIds(holder, '?status=closed')).toEqual([]);
    expect(await listedIds(holder, '?status=open')).toEqual([id]);
  });
});

describe('limits', () => {
  test('a Single Box holder has three replies, text or video, until an upgrade starts', async () => {
    const { holder, caller, id, path } = await conversation('single');
    const video = {
      id: randomUUID(),
      videoId: await product.readyVideo(holder),
    };
    await sendText(holder, id, 'One');
    await sendText(holder, id, 'Two');
    expect((await holder.ok('GET', path)).repliesLeft).toBe(1);
    const third = await holder.ok('POST', `${path}/messages`, video);

    expect((await postText(holder, id)).body).toEqual({
      code: 'reply_cap',
      message: '0 replies left',
    });
    expect(await holder.ok('POST', `${path}/messages`, video)).toEqual(third);
    expect(await outcome(postText(caller, id))).toBe(200);

    await holder.ok('POST', SUBSCRIPTION, { plan: 'tree' });
    expect(await outcome(postText(holder, id))).toBe('reply_cap');
    await product.passPeriodEnd(holder);
    expect(await outcome(postText(holder, id))).toBe(200);
    await holder.ok('POST', SUBSCRIPTION, { plan: 'single' });
    await product.passPeriodEnd(holder);
    expect((await holder.ok('GET', path)).repliesLeft).toBe(0);
  });

  test('a caller has five open threads with a company, reopened ones included', async () => {
    const { business, holder, caller, id, path } = await conversation();
    for (let more = 0; more < 4; more++)
      await product.startThread(caller, business);
    const sixth = threadBody(business, await product.readyVideo(caller));
    expect(await outcome(caller.call('POST', '/threads', sixth))).toBe(
      'open_thread_limit'
    );
    await product.startThread(caller, await product.openBusiness());

    const isWarned = async () => (await caller.ok('GET', path)).atOpenLimit;
    expect(await isWarned()).toBe(false);
    await holder.ok('PATCH', path, { status: 'closed' });
    expect(await isWarned()).toBe(false);
    expect(await outcome(caller.call('POST', '/threads', sixth))).toBe(200);
    expect(await isWarned()).toBe(true);
    expect(await outcome(caller.call('POST', '/threads', sixth))).toBe(200);
    expect(await outcome(postText(caller, id))).toBe('open_thread_limit');
    expect(await outcome(holder.call('PATCH', path, { status: 'open' }))).toBe(
      'open_thread_limit'
    );
    expect(await outcome(postText(caller, sixth.id))).toBe(200);
  });
});

describe('lists', () => {
  test('the role picks the list, and switching it strands nothing', async () => {
    const { holder, id: received } = await conversation();
    const supplier = await product.openBusiness();
    const { id: sent } = await product.startThread(holder, supplier);
    expect(await listedIds(holder)).toEqual([received]);
    expect(
      await listedIds(holder, `?companyId=${supplier.company.id}`)
    ).toEqual([sent]);

    await holder.ok('PUT', '/me', { role: 'caller' });
    expect(await listedIds(holder)).toEqual([sent]);
    expect(await outcome(postText(holder, received))).toBe(200);
  });

  test('the inbox filters by category, and names those that its threads have', async () => {
    const business = await product.openBusiness({
      categories: ['Leak', 'Café', 'Unused'],
    });
    const { holder, greetings } = business;
    const caller = await product.signIn();
    const about = async (index: number) =>
      (
        await product.startThread(caller, {
          ...business,
          greetings: [greetings[index]],
        })
      ).id;
    const [older, cafe, newer] = [
      await about(0),
      await about(1),
      await about(0),
    ];

    expect(await listedIds(holder, '?category=+LEAK')).toEqual([newer, older]);
    expect(await listedIds(holder, '?category=cafe%CC%81')).toEqual([cafe]);
    await sendText(caller, older, 'Any news?');
    expect(await listedIds(holder, '?category=&status=')).toEqual([
      older,
      newer,
      cafe,
    ]);
    expect(await holder.ok('GET', '/me/inbox')).toEqual({
      unread: { caller: 0, holder: 3 },
      needsReply: 3,
      categories: ['Café', 'Leak'],
    });
  });

  test('threads of one instant are paged with none skipped or repeated', async () => {
    const { business, holder, caller, id } = await conversation();
    const { db } = product.platform;
    const [model] = await db.select().from(threads).where(eq(threads.id, id));
    const copies = Array.from({ length: 59 }, () => ({
      ...model,
      id: randomUUID(),
    }));
    await db.insert(threads).values(copies);
    const expected = [id, ...copies.map(copy => copy.id)].sort().reverse();

    for (const [account, query] of [
      [holder, '?status=open'],
      [caller, `?companyId=${business.company.id}`],
    ] as const) {
      const pages = await readPages(account, `/threads${query}`);
      expect(pages.map(page => page.length)).toEqual([30, 30]);
      expect(pages.flat().map(thread => thread.id)).toEqual(expected);
    }
  });

  test('messages come newest page first, each in order, even if the clock steps back', async () => {
    const { holder, caller, id, path } = await conversation();
    product.clock.advance(-60_000);
    for (let seq = 2; seq <= 32; seq++)
      await sendText(seq % 2 ? caller : holder, id, `${seq}`);

    const pages = await readPages(caller, `${path}/messages`);
    expect(pages.map(page => page.length)).toEqual([30, 2]);
    const inOrder = pages.reverse().flat();
    expect(inOrder.map(({ seq }) => seq)).toEqual(
      inOrder.map((_, index) => index + 1)
    );
    const times = inOrder.map(({ createdAt }) => createdAt);
    expect(times).toEqual(times.toSorted());
    const { items } = await caller.ok('GET', `${path}/messages?beforeSeq=3`);
    expect(items.map(({ seq }) => seq)).toEqual([1, 2]);
  });

  test('a cursor with a time that the database cannot read is invalid', async () => {
    const { caller, id } = await conversation();
    for (const at of [
      `2027-01-01T00:00:00.${'1'.repeat(200)}Z`,
      '0000-01-01T00:00:00.000Z',
    ]) {
      const cursor = Buffer.from(JSON.stringify([at, id])).toString(
        'base64url'
      );
      expect(
        await outcome(caller.call('GET', `/threads?cursor=${cursor}`))
      ).toBe('invalid');
    }
  });

  test('a cursor that no list gave is invalid', async () => {
    const { caller, id, path } = await conversation();
    const forged = [
      2 ** 40,
      -1,
      null,
      ['\u0000', id],
      ['2027-01-01T00:00:00.000Z', 'id'],
    ];
    const cursors = forged.map(position =>
      Buffer.from(JSON.stringify(position)).toString('base64url')
    );
    for (const list of ['/threads', `${path}/messages`, '/companies']) {
      for (const cursor of ['nonsense', '%00', ...cursors]) {
        expect(
          (await caller.call('GET', `${list}?cursor=${cursor}`)).body
        ).toEqual({
          code: 'invalid',
          message: expect.stringMatching(/^cursor: /),
        });
      }
    }
  });
});

describe('a wrong clock', () => {
  const timesIn = async (account: Account, path: string): Promise<number[]> =>
    (await account.ok('GET', `${path}/messages`)).items.map(({ createdAt }) =>
      Date.parse(createdAt)
    );
  const now = () => product.clock.now().getTime();

  async function afterThirtyDaysAhead() {
    const { business, holder, caller, id, path } = await conversation();
    const older = await product.startThread(caller, business);
    product.clock.advanceDays(30);
    await sendText(caller, id, 'Dated next month');
    const started = await product.startThread(caller, business);
    product.clock.advanceDays(-30);
    return { holder, caller, id, path, older: older.id, started: started.id };
  }

  test('that was ahead leaves later messages the right time and order', async () => {
    const { holder, caller, id, path, older, started } =
      await afterThirtyDaysAhead();
    for (const threadId of [id, older]) {
      const before = now();
      const { createdAt } = await sendText(holder, threadId, 'Today');
      expect(Date.parse(createdAt)).toBeGreaterThanOrEqual(before);
      expect(Date.parse(createdAt)).toBeLessThanOrEqual(now());
    }
    expect(await listedIds(caller)).toEqual([older, id, started]);
    const times = await timesIn(caller, path);
    expect(times).toEqual(times.toSorted());
  });

  test('that was ahead leaves nothing in the future, even if nobody writes', async () => {
    const { holder, id, path, older, started } = await afterThirtyDaysAhead();
    const live = await connectLive(holder);
    const { items } = await holder.ok('GET', '/threads');
    expect(items.map(thread => thread.id)).toEqual([started, id, older]);
    await expect
      .poll(() => live.events)
      .toContainEqual({ type: 'thread', threadId: id });
    expect(Date.parse(items[0].lastMessageAt)).toBeLessThanOrEqual(now());
    expect(Math.max(...(await timesIn(holder, path)))).toBeLessThanOrEqual(
      now()
    );
  });

  test('that is an hour behind changes no stored date', async () => {
    const { holder, caller, id, path } = await conversation();
    for (const text of ['Half an hour on', 'An hour on']) {
      product.clock.advanceDays(1 / 48);
      await sendText(caller, id, text);
    }
    const times = await timesIn(holder, path);
    product.clock.advanceDays(-1 / 24);
    await holder.ok('GET', '/threads');
    product.clock.advanceDays(1 / 24);
    expect(await timesIn(holder, path)).toEqual(times);
  });

  test('that is weeks behind changes no stored date', async () => {
    const { holder, caller, id, path } = await conversation();
    product.clock.advanceDays(2);
    await sendText(caller, id, 'Two days on');
    const times = await timesIn(holder, path);
    product.clock.advanceDays(-20);
    await holder.ok('GET', '/threads');
    product.clock.advanceDays(20);
    expect(await timesIn(holder, path)).toEqual(times);
  });
});
