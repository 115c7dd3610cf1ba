import type { Send, SendStatusName } from './types';

/** More at once would only slow each of them on a weak signal. */
const UPLOADS_AT_ONCE = 4;

const UNDER_WAY: readonly SendStatusName[] = [
  'queued',
  'sending',
  'processing',
  'retrying',
];

/** Null for a greeting. */
export function threadIdOf({ id, target }: Send): string | null {
  if (target.kind === 'thread') return id;
  return target.kind === 'reply' ? target.threadId : null;
}

/** Whether it will arrive with no help from the user, and so counts toward limits. */
export function isUnderWay({ state }: Send): boolean {
  return UNDER_WAY.includes(state.status);
}

export function needsAttention({ state }: Send): boolean {
  return state.status === 'failed' || state.status === 'refused';
}

/** The items of one lane go in order. */
function laneOf(item: Send): string {
  const { target } = item;
  if (target.kind === 'replacement') return `greeting ${target.greetingId}`;
  return threadIdOf(item) ?? 'new greetings';
}

/** Replies to a thread that `opener` has yet to create. */
export function followersOf(opener: Send, items: readonly Send[]): Send[] {
  return items.filter(
    ({ target }) => target.kind === 'reply' && target.threadId === opener.id
  );
}

/** The earlier item that `item` has to wait for. `items` are oldest first. */
export function blockerOf(
  item: Send,
  items: readonly Send[]
): Send | undefined {
  const lane = laneOf(item);
  return items.find(other => {
    if (other.createdAt >= item.createdAt) return false;
    // A failed item steps aside, unless there is no thread without it.
    if (other.id === lane) return other.state.status !== 'sentAnyway';
    return isUnderWay(other) && laneOf(other) === lane;
  });
}

export function retryTimeOf({ state }: Send): number | null {
  return 'retryAt' in state ? state.retryAt : null;
}

/** Whether its own state calls for an attempt, whatever the other items do. */
export function wantsAttempt(item: Send, now: number): boolean {
  const retryAt = retryTimeOf(item);
  if (retryAt !== null) return retryAt <= now;
  return isUnderWay(item) || item.state.status === 'canceling';
}

/** Whether the server has confirmed every byte of its clip. */
export function isOnServer({ clip, confirmedBytes }: Send): boolean {
  return clip !== null && confirmedBytes >= clip.sizeBytes;
}

/** Whether the server may have all of it. Its last reply can be lost or late. */
export function mayArriveAnyway({ announced, state }: Send): boolean {
  return announced && state.status !== 'refused';
}

function takesUploadSlot(item: Send): boolean {
  return item.clip !== null && !isOnServer(item) && isUnderWay(item);
}

/** The items to start now, beside those already `running`. */
export function dueSends(
  items: readonly Send[],
  running: { has(id: string): boolean },
  now: number
): Send[] {
  let freeSlots =
    UPLOADS_AT_ONCE -
    items.filter(item => running.has(item.id) && takesUploadSlot(item)).length;
  return items.filter(item => {
    if (running.has(item.id) || !wantsAttempt(item, now)) return false;
    if (item.state.status === 'canceling') return true;
    if (blockerOf(item, items)) return false;
    return item.clip === null || isOnServer(item) || freeSlots-- > 0;
  });
}
