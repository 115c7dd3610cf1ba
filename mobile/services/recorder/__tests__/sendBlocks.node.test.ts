import { expect, test } from 'vitest';
import { queuedText, threadWith } from '../../../testing/threadRows';
import type { Send } from '../../outbox/types';
import { listConversations } from '../../threads/conversations';
import {
  blockCallerReply,
  blockNewGreeting,
  blockNewThread,
} from '../sendBlocks';

const page: any = { accepting: true, isOwn: false };
const fourOpen = [1, 2, 3, 4].map(n => threadWith({ id: `open-${n}` }));
const closed = threadWith({ id: 'thread', status: 'closed' });

function queuedThread(state: Send['state']) {
  const company = { id: 'company', slug: 'r', name: 'R', logoUrl: null };
  return queuedText('new', {
    target: { kind: 'thread', company, greetingId: null, categoryName: null },
    state,
  });
}

test.each([
  ['nothing', [], false],
  ['a new thread', [queuedThread({ status: 'queued' })], true],
  ['a reply that reopens a thread', [queuedText('reply')], true],
  [
    'a new thread that was refused',
    [
      queuedThread({
        status: 'refused',
        refusal: { code: 'invalid', message: '' },
      }),
    ],
    false,
  ],
])('four open threads, with %s in the outbox', (_, items, isBlocked) => {
  const rows = listConversations([...fourOpen, closed], items);
  expect(blockNewThread(page, rows) !== null).toBe(isBlocked);
});

test('with five open, a caller can add to one of them but can’t reopen a sixth', () => {
  const fifth = threadWith({ id: 'open-5' });
  const rows = listConversations([...fourOpen, fifth, closed], []);
  const blocked = rows.filter(row => blockCallerReply(row, rows));
  expect(blocked.map(row => row.threadId)).toEqual([closed.id]);
});

test.each([
  [null, 0, 'Greetings need a plan'],
  [{ plan: 'tree', status: 'lapsed' }, 0, 'Greetings need a plan'],
  [{ plan: 'tree', status: 'grace' }, 9, undefined],
  [{ plan: 'tree', status: 'active' }, 10, 'Plan limit reached (10)'],
  [{ plan: 'single', status: 'active' }, 1, 'Plan limit reached (1)'],
])('a new greeting on %j with %i slots used', (plan: any, used, title) => {
  expect(blockNewGreeting(plan, used)?.title).toBe(title);
});
