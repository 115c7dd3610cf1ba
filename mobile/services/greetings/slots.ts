import type { Greeting } from '@voicemail/contract';
import type { Send } from '../outbox/types';

export interface FilledSlot {
  greeting: Greeting;
  /** New videos on their way. Callers get the old one until they arrive. */
  replacements: Send[];
}

export interface GreetingSlots {
  /** What callers get, in order. */
  live: FilledSlot[];
  /** Kept for a while after a downgrade. */
  hidden: FilledSlot[];
  /** Sends that have no greeting yet, or have lost theirs. */
  queued: Send[];
  /** Live greetings, and the queued ones that are going to join them. */
  used: number;
  /** Each name that is taken, by the id of the greeting or send that has it. */
  names: Map<string, string>;
}

export function isGreetingSend({ target }: Send): boolean {
  return target.kind === 'greeting' || target.kind === 'replacement';
}

function greetingIdOf({ id, target }: Send): string {
  return target.kind === 'replacement' ? target.greetingId : id;
}

// A failed send keeps its slot, since one tap on Retry delivers it.
function holdsSlot({ state }: Send): boolean {
  return state.status !== 'refused' && state.status !== 'canceling';
}

function hasArrived(send: Send, greeting: Greeting): boolean {
  return send.target.kind === 'greeting' || send.videoId === greeting.video.id;
}

/** Joins what the server has with the greeting sends on this device. */
export function arrangeSlots(
  greetings: readonly Greeting[],
  sends: readonly Send[]
): GreetingSlots {
  const filled = greetings.map(greeting => ({
    greeting,
    replacements: sends.filter(
      send => greetingIdOf(send) === greeting.id && !hasArrived(send, greeting)
    ),
  }));
  const live = filled.filter(({ greeting }) => !greeting.hiddenUntil);
  const hidden = filled.filter(({ greeting }) => greeting.hiddenUntil);
  const queued = sends.filter(
    send => !greetings.some(({ id }) => id === greetingIdOf(send))
  );
  const coming = queued
    .filter(holdsSlot)
    .flatMap(({ id, target }) =>
      target.kind === 'greeting'
        ? { id, categoryName: target.categoryName }
        : []
    );
  const names = new Map<string, string>();
  for (const { id, categoryName } of [...greetings, ...coming]) {
    if (categoryName) names.set(id, categoryName);
  }
  return { live, hidden, queued, used: live.length + coming.length, names };
}

/** The list as the server will have it once `id` is at `position`. */
export function withGreetingAt(
  greetings: readonly Greeting[],
  id: string,
  position: number
): Greeting[] {
  const moved = greetings.filter(greeting => greeting.id === id);
  const order = greetings.filter(greeting => greeting.id !== id);
  order.splice(position - 1, 0, ...moved);
  return order.map((greeting, index) => ({ ...greeting, position: index + 1 }));
}
