import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { reduceSend, type SendEvent } from '../reducer';
import { blockerOf, dueSends, isOnServer, wantsAttempt } from '../queue';
import { describeSend } from '../statusWords';
import type { Send } from '../types';
import { NEW_THREAD, replyTo, videoSend } from '../../../testing/outbox/sends';

const started = (now = 0): SendEvent => ({ type: 'started', now });
const broke = (now = 0): SendEvent => ({ type: 'broke', now, reason: 'Cut' });
const REFUSAL = { code: 'reply_cap', message: '0 replies left' } as const;
const FAILED = { status: 'failed', retryAt: null, reason: 'Cut' } as const;

const after = (send: Send, ...events: SendEvent[]) =>
  events.reduce((current, event) => reduceSend(current, event)!, send);

describe('retries', () => {
  test('waits 30 s and 2 min, then fails and tries once more after 10 min', () => {
    let send = videoSend();
    const states = [0, 30_000, 150_000, 750_000].map(now => {
      send = after(send, started(now), broke(now));
      return send.state;
    });
    expect(states).toEqual([
      { status: 'retrying', retryAt: 30_000 },
      { status: 'retrying', retryAt: 150_000 },
      { status: 'failed', retryAt: 750_000, reason: 'Cut' },
      { status: 'failed', retryAt: null, reason: 'Cut' },
    ]);
  });

  test('no attempt starts before its time, unless it is woken', () => {
    const waiting = after(videoSend(), started(), broke());
    expect(reduceSend(waiting, started(29_999))).toBe(waiting);
    expect(after(waiting, { type: 'wake' }, started(1))).toMatchObject({
      failures: 1,
      state: { status: 'sending' },
    });
  });

  test('an attempt that moved new bytes resets the count and resumes at once', () => {
    const send = videoSend(NEW_THREAD, { failures: 2 });
    expect(
      after(send, started(), { type: 'confirmed', bytes: 1 }, broke())
    ).toMatchObject({ failures: 0, state: { status: 'queued' } });
  });
});

describe('order', () => {
  const due = (...sends: Send[]) => dueSends(sends, new Set(), 0);

  test("one thread's sends go in turn, and other threads don't wait", () => {
    const sends = ['a', 'a', 'b'].map(id => videoSend(replyTo(id)));
    expect(due(...sends)).toEqual([sends[0], sends[2]]);
  });

  test('a failed reply steps aside, but a failed new thread holds its replies', () => {
    const failed = videoSend(replyTo('a'), { state: FAILED });
    const next = videoSend(replyTo('a'));
    const opener = videoSend(NEW_THREAD, { state: FAILED });
    const follower = videoSend(replyTo(opener.id));
    expect(due(failed, next, opener, follower)).toEqual([next]);
    expect(blockerOf(follower, [opener, follower])).toBe(opener);
  });

  test('a text never waits for a free upload slot', () => {
    const videos = [...'abcde'].map(id => videoSend(replyTo(id)));
    const text = videoSend(replyTo('f'), { clip: null });
    expect(due(...videos, text)).toEqual([...videos.slice(0, 4), text]);
  });
});

const anyEvent = fc.oneof(
  { weight: 6, arbitrary: fc.nat(1_000_000).map(started) },
  { weight: 6, arbitrary: fc.nat(1_000_000).map(broke) },
  {
    weight: 3,
    arbitrary: fc
      .constantFrom(0, 1, 50, 99, 100)
      .map((bytes): SendEvent => ({ type: 'confirmed', bytes })),
  },
  {
    weight: 6,
    arbitrary: fc.constantFrom<SendEvent>(
      { type: 'paused' },
      { type: 'refused', refusal: REFUSAL },
      { type: 'videoLost', nextVideoId: 'another' },
      { type: 'delivered' },
      { type: 'withdrawn' },
      { type: 'wake' },
      { type: 'retry' },
      { type: 'retarget', target: replyTo('open') },
      { type: 'cancel' },
      { type: 'dismiss' }
    ),
  }
);

function checkStep(before: Send, event: SendEvent, next?: Send) {
  const was = before.state.status;
  if (!next) {
    // Only the server's word, or the user's after it, removes a send.
    expect([
      'sending delivered',
      'processing delivered',
      'canceling withdrawn',
      'sentAnyway dismiss',
    ]).toContain(`${was} ${event.type}`);
    return;
  }
  const { id, clip, text, createdAt } = before;
  const is = next.state.status;
  expect(next).toMatchObject({ id, clip, text, createdAt });
  expect(JSON.parse(JSON.stringify(next))).toEqual(next);

  if (was === 'canceling') expect(['canceling', 'sentAnyway']).toContain(is);
  if (is === 'canceling') expect(wantsAttempt(next, Infinity)).toBe(true);
  if (is === 'refused') expect(wantsAttempt(next, Infinity)).toBe(false);
  if (is === 'failed') expect(next.failures).toBeGreaterThanOrEqual(3);
  if (is === 'sending' || is === 'processing') {
    expect(next.announced).toBe(true);
    expect(isOnServer(next)).toBe(is === 'processing');
  }
  if (next.failures > before.failures) expect(event.type).toBe('broke');
  if (next.videoId !== before.videoId) expect(event.type).toBe('videoLost');
  if (before.announced && !next.announced) {
    expect(event.type).toBe('videoLost');
  }
  if (next.target !== before.target && before.announced) {
    expect(was).toBe('refused');
  }
  for (const isOnline of [true, false]) {
    const situation = { isOnline, percent: 99, blocker: undefined };
    const { headline } = describeSend(next, situation);
    expect(headline).not.toMatch(/^Sent/);
    if (headline.startsWith('Uploaded')) expect(isOnServer(next)).toBe(true);
  }
}

test('no run of events loses a send, revives a canceled one or overstates it', () => {
  const seen = new Set<string>();
  fc.assert(
    fc.property(
      fc.array(anyEvent, { minLength: 40, maxLength: 60 }),
      events => {
        let send: Send | undefined = videoSend();
        for (const event of events) {
          const next: Send | undefined = reduceSend(send, event);
          if (next !== send) checkStep(send, event, next);
          if (!next) return;
          seen.add(next.state.status);
          send = next;
        }
      }
    ),
    { seed: 20270106, numRuns: 500 }
  );
  expect(seen.size).toBe(8);
});
