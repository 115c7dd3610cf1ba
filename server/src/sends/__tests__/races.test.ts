import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ApiClient, type Reply } from '../../../../testing/apiClient';
import {
  declareVideo,
  sendText,
  type Account,
} from '../../../../testing/scenarios';
import { connectLive } from '../../../testing/liveClient';
import { outcomeOf, startProduct, threadBody } from '../../../testing/product';
import { RECONNECT_CODE } from '../../live/audience';

// PGlite runs one transaction at a time. On PostgreSQL these meet on two nodes.
const product = await startProduct();
const { DATA_DIR: _own, ...shared } = product.env;
const secondNode = shared.DATABASE_URL
  ? await startProduct({ env: shared })
  : product;

type Call = [who: Account, method: string, path: string, body?: unknown];

function race(calls: Call[]): Promise<Reply<any>[]> {
  return Promise.all(
    calls.map(([{ token }, ...call], index) =>
      new ApiClient((index % 2 ? secondNode : product).url, token).call(...call)
    )
  );
}

function tally(replies: Reply<any>[]) {
  const counts: Record<string, number> = {};
  for (const result of replies.map(outcomeOf))
    counts[result] = (counts[result] ?? 0) + 1;
  return counts;
}

const times = <Item>(
  count: number,
  make: (index: number) => Item | Promise<Item>
) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

const text = (sender: Account, threadId: string): Call => [
  sender,
  'POST',
  `/threads/${threadId}/messages`,
  { id: randomUUID(), text: 'Hello' },
];

async function greeting(holder: Account, categoryName: string): Promise<Call> {
  const videoId = await product.readyVideo(holder);
  return [
    holder,
    'POST',
    '/greetings',
    { id: randomUUID(), videoId, categoryName },
  ];
}

test('the greeting limit, unique names and positions hold', async () => {
  const { holder } = await product.openBusiness({ categories: [] });
  const twins = await times(4, index =>
    greeting(holder, index % 2 ? 'Leak' : ' LEAK')
  );
  expect(tally(await race(twins))).toEqual({ 200: 1, duplicate_category: 3 });
  const rivals = await times(12, index => greeting(holder, `Job ${index}`));
  expect(tally(await race(rivals))).toEqual({ 200: 9, plan_limit: 3 });

  const { items } = await holder.ok('GET', '/greetings');
  const shuffles = items.map(({ id }, index): Call =>
    index % 3 === 0
      ? [holder, 'DELETE', `/greetings/${id}`]
      : [holder, 'PATCH', `/greetings/${id}`, { position: 10 - index }]
  );
  expect(tally(await race(shuffles))).toEqual({ 200: 6, 204: 4 });
  const after = await holder.ok('GET', '/greetings');
  expect(after.items.map(({ position }) => position)).toEqual([
    1, 2, 3, 4, 5, 6,
  ]);
});

test('the reply cap holds, and seq has no gaps or twins', async () => {
  const business = await product.openBusiness({ plan: 'single' });
  const caller = await product.signIn();
  const { id } = await product.startThread(caller, business);
  const replies = await race([
    ...(await times(8, () => text(business.holder, id))),
    ...(await times(5, () => text(caller, id))),
  ]);
  expect(tally(replies)).toEqual({ 200: 8, reply_cap: 5 });
  const { items } = await caller.ok('GET', `/threads/${id}/messages`);
  expect(items.map(({ seq }) => seq)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
});

test('five open threads hold against new ones and both kinds of reopening', async () => {
  const business = await product.openBusiness();
  const { holder } = business;
  const caller = await product.signIn();
  const calls: Call[] = [];
  for (let index = 0; index < 4; index++) {
    const [one, other] = await times(2, () =>
      product.startThread(caller, business)
    );
    for (const { id } of [one, other]) {
      await holder.ok('PATCH', `/threads/${id}`, { status: 'closed' });
    }
    calls.push(
      text(caller, one.id),
      [holder, 'PATCH', `/threads/${other.id}`, { status: 'open' }],
      [
        caller,
        'POST',
        '/threads',
        threadBody(business, await product.readyVideo(caller)),
      ]
    );
  }
  expect(tally(await race(calls))).toEqual({ 200: 5, open_thread_limit: 7 });
  expect((await holder.ok('GET', '/threads?status=open')).items).toHaveLength(
    5
  );
});

test('repeats of one send make one thread, and rivals for one video make one', async () => {
  const business = await product.openBusiness();
  const caller = await product.signIn();
  const body = threadBody(business, await product.readyVideo(caller));
  const repeats = await times(6, (): Call => [
    caller,
    'POST',
    '/threads',
    body,
  ]);
  expect(tally(await race(repeats))).toEqual({ 200: 6 });

  const videoId = await product.readyVideo(caller);
  const rivals = await times(6, (): Call => [
    caller,
    'POST',
    '/threads',
    threadBody(business, videoId),
  ]);
  expect(tally(await race(rivals))).toEqual({ 200: 1, already_sent: 5 });
  const { items } = await caller.ok('GET', '/threads');
  expect(items.map(({ lastSeq }) => lastSeq)).toEqual([1, 1]);
});

test('a send posted as its video becomes ready is delivered without a repeat', async () => {
  const business = await product.openBusiness();
  const caller = await product.signIn();
  const { id } = await product.startThread(caller, business);
  const path = `/threads/${id}/messages`;
  const videos = await times(6, () => declareVideo(caller));
  const firstReady = videos[0].finish();
  const others = videos.slice(1).map(video => video.finish());
  await firstReady;
  // The others settle at about this moment, some before their send and some after.
  await times(videos.length, async index => {
    await sleep(index * 15);
    await race([
      [caller, 'POST', path, { id: randomUUID(), videoId: videos[index].id }],
    ]);
  });
  await Promise.all(others);
  const { items } = await business.holder.ok('GET', path);
  expect(
    items
      .slice(1)
      .map(({ video }) => video.id)
      .sort()
  ).toEqual(videos.map(video => video.id).sort());
});

test("two companies that are each other's customers can write and leave at once", async () => {
  for (let round = 0; round < 3; round++) {
    const [one, other] = await times(2, () => product.openBusiness());
    const calls: Call[] = [];
    for (const [{ holder: caller }, business] of [
      [one, other],
      [other, one],
    ]) {
      const { id } = await product.startThread(caller, business);
      await sendText(business.holder, id, 'Thanks');
      calls.push(
        text(caller, id),
        text(business.holder, id),
        [
          business.holder,
          'PATCH',
          `/threads/${id}`,
          { status: 'open', read: true },
        ],
        [
          caller,
          'POST',
          '/threads',
          threadBody(business, await product.readyVideo(caller)),
        ]
      );
    }
    const leaving = [one, other].map(({ holder }): Call => [
      holder,
      'DELETE',
      '/me',
    ]);
    const replies = await race(calls.toSpliced(round * 3, 0, ...leaving));
    expect(tally(replies)[204]).toBe(2);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
  }
});

test('an event reaches a socket on the other node', async () => {
  const business = await product.openBusiness();
  const live = await connectLive({
    url: secondNode.url,
    token: business.holder.token,
  });
  const { id } = await product.startThread(await product.signIn(), business);
  await expect
    .poll(() => live.events)
    .toContainEqual(expect.objectContaining({ threadId: id }));
});

test.runIf(secondNode !== product)(
  'sockets are told to reconnect after the bus lost its connection',
  async () => {
    const live = await connectLive(await product.signIn());
    await product.platform.db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()
    `);
    expect(await live.closed).toBe(RECONNECT_CODE);
  }
);
