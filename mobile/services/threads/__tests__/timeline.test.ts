import {
  historyOf,
  march,
  ME,
  messageAt,
  queuedText,
  threadWith,
} from '../../../testing/threadRows';
import { formatDay, formatMoment } from '../../../utils/threadTimes';
import {
  buildTimeline,
  repliesLeftAfterQueue,
  type TimelineRow,
} from '../timeline';

const outline = (rows: TimelineRow[]) =>
  rows.map(row => (row.type === 'day' ? new Date(row.at).getDate() : row.key));

describe('the timeline', () => {
  const overMidnight = [
    messageAt(1, { createdAt: march(1, 23, 58) }),
    messageAt(2, { createdAt: march(1, 23, 59) }),
    messageAt(3, { createdAt: march(2, 0, 1) }),
  ];

  test('starts each local day with a divider', () => {
    expect(outline(buildTimeline(historyOf(overMidnight), [], ME))).toEqual([
      1,
      'message-1',
      'message-2',
      2,
      'message-3',
    ]);
  });

  test('has no divider on top while earlier messages remain', () => {
    const rows = buildTimeline(historyOf(overMidnight, true), [], ME);
    expect(outline(rows)).toEqual(['message-1', 'message-2', 2, 'message-3']);
  });

  test('ends with a send that has waited since an earlier day', () => {
    const waiting = queuedText('send', { createdAt: Date.parse(march(1)) });
    const rows = buildTimeline(historyOf([messageAt(1)]), [waiting], ME);
    expect(outline(rows)).toEqual([2, 'message-1', 'send']);
  });

  test('shows a send once, under one key, all through its delivery', () => {
    const send = queuedText('send');
    const before = historyOf([messageAt(1)]);
    const delivered = messageAt(2, { id: 'send', senderUserId: ME });
    const after = historyOf([messageAt(1), delivered]);
    for (const [history, sends] of [
      [before, [send]],
      [after, [send]],
      [after, []],
    ] as const) {
      const rows = buildTimeline(history, sends, ME);
      expect(outline(rows)).toEqual([2, 'message-1', 'send']);
    }
  });

  test.each([
    [1, 'Delivered'],
    [2, 'Seen'],
  ])('seen up to %i, only the last own message says %s', (seen, receipt) => {
    const own = [1, 2].map(seq => messageAt(seq, { senderUserId: ME }));
    const rows = buildTimeline(historyOf([...own, messageAt(3)]), [], ME, seen);
    expect(
      rows.flatMap(row => (row.type === 'bubble' ? [row.receipt] : []))
    ).toEqual([undefined, receipt, undefined]);
  });
});

describe('replies left', () => {
  const before = threadWith({ side: 'holder', repliesLeft: 3 });
  const history = historyOf([messageAt(1)]);

  test('holds still whichever part of the app first hears of a delivery', () => {
    const after = threadWith({
      side: 'holder',
      repliesLeft: 2,
      lastSeq: 2,
      lastMessage: { id: 'send', kind: 'text', text: 'On my way', isOwn: true },
    });
    const reply = messageAt(2, { id: 'send', senderUserId: ME });
    const withReply = historyOf([messageAt(1), reply]);
    const send = queuedText('send');
    for (const thread of [before, after]) {
      expect([
        repliesLeftAfterQueue(thread, history, [send], ME),
        repliesLeftAfterQueue(thread, withReply, [send], ME),
        repliesLeftAfterQueue(thread, withReply, [], ME),
      ]).toEqual([2, 2, 2]);
    }
  });

  test('counts queued sends but no refused one, and stops at 0', () => {
    const refusal = { code: 'not_a_video', message: 'Not a video.' } as const;
    const refused = queuedText('a', { state: { status: 'refused', refusal } });
    const four = ['a', 'b', 'c', 'd'].map(id => queuedText(id));
    expect(repliesLeftAfterQueue(before, history, [refused], ME)).toBe(3);
    expect(repliesLeftAfterQueue(before, history, four, ME)).toBe(0);
  });

  test('limits neither a caller nor a Tree Box', () => {
    for (const thread of [
      threadWith({ side: 'caller', repliesLeft: 0 }),
      threadWith({ side: 'holder', repliesLeft: null }),
    ]) {
      expect(repliesLeftAfterQueue(thread, history, [], ME)).toBeNull();
    }
  });
});

test('days and times read as they do in a messaging app', () => {
  const now = new Date(march(10, 0, 5));
  const days = [10, 9, 4, 3].map(day => formatDay(march(day, 0, 1), now));
  expect(days).toEqual(['Today', 'Yesterday', 'Wednesday', 'Mar 3']);
  expect(formatDay(march(3), new Date(2027, 0, 1))).toBe('Mar 3, 2026');
  expect(formatMoment(march(10, 0, 1), now)).toBe('12:01 AM');
  expect(formatMoment(march(9, 23, 59), now)).toBe('Yesterday');
});
