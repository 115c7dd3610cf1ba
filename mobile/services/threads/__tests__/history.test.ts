import { LIMITS } from '@voicemail/contract';
import fc from 'fast-check';
import { historyOf, ME, messageAt } from '../../../testing/threadRows';
import {
  fetchNewest,
  trimHistory,
  withDelivered,
  withFreshCopies,
  withNewest,
  withOlder,
  type History,
} from '../history';

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
const seqsOf = ({ messages }: History) => messages.map(({ seq }) => seq);

/** A thread of `count` messages, paged as the API pages it. */
function pagedThread(count: number) {
  const thread = {
    count,
    requests: 0,
    async fetchPage(beforeSeq?: number) {
      thread.requests += 1;
      const last = beforeSeq === undefined ? thread.count : beforeSeq - 1;
      const first = Math.max(1, last - LIMITS.pageSize + 1);
      return {
        items: range(first, last).map(seq => messageAt(seq)),
        nextCursor: first > 1 ? 'more' : null,
      };
    },
    async catchUp(held?: History) {
      return withNewest(held, await fetchNewest(thread.fetchPage, held));
    },
  };
  return thread;
}

const held = (first: number, last: number) =>
  historyOf(
    range(first, last).map(seq => messageAt(seq)),
    first > 1
  );

test('a new message costs one request, however much history is loaded', async () => {
  const thread = pagedThread(5001);
  expect(seqsOf(await thread.catchUp(held(1, 5000)))).toEqual(range(1, 5001));
  expect(thread.requests).toBe(1);
});

test('catching up fills a gap of several pages', async () => {
  const history = await pagedThread(100).catchUp(held(1, 10));
  expect(seqsOf(history)).toEqual(range(1, 100));
  expect(history.hasOlder).toBe(false);
});

test('after a very long absence, it starts again and leaves no hole', async () => {
  const thread = pagedThread(1000);
  const history = await thread.catchUp(held(1, 10));
  expect(seqsOf(history)).toEqual(range(851, 1000));
  expect(history.hasOlder).toBe(true);
});

test("the user's own delivery does not hide what came before it", async () => {
  const ahead = withDelivered(held(1, 10), messageAt(80, { senderUserId: ME }));
  expect(seqsOf(await pagedThread(80).catchUp(ahead))).toEqual(range(1, 80));
});

test('a fetch that began before a delivery does not undo it', async () => {
  const thread = pagedThread(10);
  const stale = await fetchNewest(thread.fetchPage, held(1, 10));
  const delivered = withDelivered(held(1, 10), messageAt(11));
  expect(seqsOf(withNewest(delivered, stale))).toEqual(range(1, 11));
});

test("a deleted account's messages go, though they were the newest", () => {
  const own = messageAt(1, { senderUserId: ME });
  const before = historyOf([own, messageAt(2), messageAt(3)]);
  expect(withNewest(before, historyOf([own])).messages).toEqual([own]);
});

test('fresh copies replace held messages and add none', () => {
  const fresh = [messageAt(4), messageAt(5, { text: 'Renewed' })];
  const { messages } = withFreshCopies(held(5, 6), fresh);
  expect(messages.map(({ text }) => text)).toEqual(['Renewed', 'Message 6']);
});

test('any order of arrivals, sends, paging and trims ends with every message once', async () => {
  const step = fc.oneof(
    fc.integer({ min: 1, max: 200 }),
    fc.constantFrom('send', 'catchUp', 'older', 'trim')
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20 }), async steps => {
      const thread = pagedThread(1);
      let history = await thread.catchUp();
      async function pageBack() {
        const before = history.messages[0]!.seq;
        history = withOlder(history, before, await thread.fetchPage(before));
      }
      for (const next of steps) {
        if (typeof next === 'number') thread.count += next;
        else if (next === 'catchUp') history = await thread.catchUp(history);
        else if (next === 'trim') history = trimHistory(history);
        else if (next === 'older') await pageBack();
        else history = withDelivered(history, messageAt(++thread.count));
      }
      history = await thread.catchUp(history);
      while (history.hasOlder) await pageBack();
      expect(seqsOf(history)).toEqual(range(1, thread.count));
    }),
    { seed: 7, numRuns: 60 }
  );
});
