import { march, queuedText, threadWith } from '../../../testing/threadRows';
import { describeConversation, listConversations } from '../conversations';

const opener = queuedText('new', {
  target: {
    kind: 'thread',
    company: { id: 'c', slug: 'bluebird', name: 'Bluebird', logoUrl: null },
    greetingId: null,
    categoryName: 'Drains',
  },
  clip: {
    id: 'new',
    mimeType: 'video/mp4',
    sizeBytes: 1,
    durationSec: 1,
    thumbnail: null,
  },
  text: 'Under\nthe sink',
});

test('each side sees the name of the other', () => {
  const rows = (['caller', 'holder'] as const).map(side =>
    describeConversation(threadWith({ side }), [])
  );
  expect(rows).toMatchObject([
    { name: 'Ridgeline Roofing', companySlug: 'ridgeline' },
    { name: 'Test Customer', companySlug: null },
  ]);
});

test('a thread that is only in the outbox has a row', () => {
  expect(listConversations([threadWith()], [opener])).toMatchObject([
    {
      threadId: 'new',
      thread: null,
      name: 'Bluebird',
      categoryName: 'Drains',
      preview: 'Your video: Under the sink',
    },
    { threadId: 'thread' },
  ]);
});

test('it has one row while both the server and the outbox have it', () => {
  const rows = listConversations([threadWith({ id: 'new' })], [opener]);
  expect(rows).toMatchObject([{ threadId: 'new', thread: { id: 'new' } }]);
});

test('a send that the server has is not unsent, though its reply was lost', () => {
  const lastMessage = {
    id: 'send',
    kind: 'text',
    text: 'Hi',
    isOwn: true,
  } as const;
  const rows = listConversations(
    [threadWith({ lastMessage }), threadWith({ id: 'new' })],
    [opener, queuedText('send')]
  );
  expect(rows.map(row => row.unsent)).toEqual([[], []]);
});

test('a queued reply brings its thread to the top', () => {
  const newer = threadWith({ id: 'newer', lastMessageAt: march(2, 12, 30) });
  const rows = listConversations([newer, threadWith()], [queuedText('send')]);
  expect(rows.map(({ threadId, preview }) => [threadId, preview])).toEqual([
    ['thread', 'You: On my way'],
    ['newer', 'Video'],
  ]);
});

test('a thread that moved between two pages is listed once, as it now is', () => {
  const rows = listConversations(
    [threadWith({ unread: true }), threadWith()],
    []
  );
  expect(rows).toMatchObject([{ thread: { unread: true } }]);
});

test('a canceled first send, a greeting and a reply to an unlisted thread have no row', () => {
  const sends = [
    { ...opener, state: { status: 'canceling', retryAt: null } } as const,
    queuedText('a', { target: { kind: 'replacement', greetingId: 'g' } }),
    queuedText('b'),
  ];
  expect(listConversations([], sends)).toEqual([]);
});
