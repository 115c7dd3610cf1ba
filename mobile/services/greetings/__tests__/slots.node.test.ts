import type { Greeting } from '@voicemail/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { videoSend } from '../../../testing/outbox/sends';
import type { Send } from '../../outbox/types';
import { arrangeSlots, withGreetingAt } from '../slots';

const greeting = (id: string, changes: Partial<Greeting> = {}) =>
  ({
    id,
    categoryName: id,
    hiddenUntil: null,
    video: { id: `${id}-video` },
    ...changes,
  }) as Greeting;

const newGreeting = (categoryName: string, changes?: Partial<Send>) =>
  videoSend({ kind: 'greeting', categoryName, prompt: null }, changes);

const newDraft = (greetingId: string, changes?: Partial<Send>) =>
  videoSend({ kind: 'replacement', greetingId }, changes);

test('queued and failed greetings hold a slot and a name, and refused or canceled ones do not', () => {
  const refusal = { code: 'plan_limit', message: '' } as const;
  const slots = arrangeSlots(
    [greeting('Leak')],
    [
      newGreeting('Queued'),
      newGreeting('Failed', {
        state: { status: 'failed', retryAt: null, reason: '' },
      }),
      newGreeting('Refused', { state: { status: 'refused', refusal } }),
      newGreeting('Canceled', {
        state: { status: 'canceling', retryAt: null },
      }),
    ]
  );
  expect(slots.used).toBe(3);
  expect([...slots.names.values()]).toEqual(['Leak', 'Queued', 'Failed']);
  expect(slots.queued).toHaveLength(4);
});

test('a send that the server already has shows and counts once', () => {
  const slots = arrangeSlots(
    [greeting('Leak')],
    [
      newGreeting('Leak', { id: 'Leak' }),
      newDraft('Leak', { videoId: 'Leak-video' }),
    ]
  );
  expect(slots).toMatchObject({
    used: 1,
    queued: [],
    live: [{ replacements: [] }],
  });
});

test('a new take sits under its greeting, stays in view if that is gone, and takes no slot', () => {
  const [underWay, stranded] = [newDraft('Leak'), newDraft('Deleted')];
  expect(arrangeSlots([greeting('Leak')], [underWay, stranded])).toMatchObject({
    used: 1,
    live: [{ replacements: [underWay] }],
    queued: [stranded],
  });
});

test('a hidden greeting keeps its name but takes no slot', () => {
  const hidden = greeting('Gutters', { hiddenUntil: '2030-01-01T00:00:00Z' });
  const slots = arrangeSlots([greeting('Leak'), hidden], []);
  expect(slots).toMatchObject({ used: 1, hidden: [{ greeting: hidden }] });
  expect([...slots.names.values()]).toContain('Gutters');
});

test('a move keeps positions 1..n and the order of the others, and can be applied twice', () => {
  const upToTen = fc.integer({ min: 1, max: 10 });
  fc.assert(
    fc.property(upToTen, upToTen, upToTen, (count, from, position) => {
      const before = Array.from({ length: count }, (_, index) =>
        greeting(`${index + 1}`)
      );
      const id = `${from}`;
      const after = withGreetingAt(before, id, position);
      const others = (list: Greeting[]) =>
        list.map(one => one.id).filter(other => other !== id);

      expect(after.map(one => one.position)).toEqual(
        before.map((_, index) => index + 1)
      );
      expect(others(after)).toEqual(others(before));
      expect(after.find(one => one.id === id)?.position).toBe(
        from <= count ? Math.min(position, count) : undefined
      );
      expect(withGreetingAt(after, id, position)).toEqual(after);
    }),
    { seed: 3 }
  );
});
