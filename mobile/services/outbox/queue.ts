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

/** The sends of one lane go in order. */
function laneOf(send: Send): string {
  const { target } = send;
  if (target.kind === 'replacement') return `greeting ${target.greetingId}`;
  return threadIdOf(send) ?? 'new greetings';
}

/** Replies to a thread that `opener` has yet to create. */
export function followersOf(opener: Send, sends: readonly Send[]): Send[] {
  return sends.filter(
    ({ target }) => target.kind === 'reply' && target.threadId === opener.id
  );
}

/** Older replacements of the same greeting, which must not go after `newer` has. */
export function supersededBy(newer: Send, sends: readonly Send[]): Send[] {
  if (newer.target.kind !== 'replacement') return [];
  return sends.filter(
    send => laneOf(send) === laneOf(newer) && send.createdAt < newer.createdAt
  );
}

/** The earlier send that `send` has to wait for. `sends` are oldest first. */
export function blockerOf(
  send: Send,
  sends: readonly Send[]
): Send | undefined {
  const lane = laneOf(send);
  return sends.find(other => {
    if (other.createdAt >= send.createdAt) return false;
    // A failed send steps aside, unless there is no thread without it.
    if (other.id === lane) return other.state.status !== 'sentAnyway';
    return isUnderWay(other) && laneOf(other) === lane;
  });
}

export function retryTimeOf({ state }: Send): number | null {
  return 'retryAt' in state ? state.retryAt : null;
}

/** Whether its own state calls for an attempt, whatever the other sends do. */
export function wantsAttempt(send: Send, now: number): boolean {
  const retryAt = retryTimeOf(send);
  if (retryAt !== null) return retryAt <= now;
  return isUnderWay(send) || send.state.status === 'canceling';
}

/** Whether the server has confirmed every byte of its clip. */
export function isOnServer({ clip, confirmedBytes }: Send): boolean {
  return clip !== null && confirmedBytes >= clip.sizeBytes;
}

/** Whether an attempt or a head start may have declared its video. */
export function mayHaveVideo({ clip, announced, sealKey }: Send): boolean {
  return clip !== null && (announced || sealKey !== undefined);
}

/** Whether the server may have all of it. Its last reply can be lost or late. */
export function mayArriveAnyway({ announced, state }: Send): boolean {
  return announced && state.status !== 'refused';
}

function needsUploadSlot(send: Send): boolean {
  return send.clip !== null && !isOnServer(send) && isUnderWay(send);
}

/** The sends to start now, beside those already `running`. */
export function dueSends(
  sends: readonly Send[],
  running: { has(id: string): boolean },
  now: number
): Send[] {
  let freeSlots =
    UPLOADS_AT_ONCE -
    sends.filter(send => running.has(send.id) && needsUploadSlot(send)).length;
  return sends.filter(send => {
    if (running.has(send.id) || !wantsAttempt(send, now)) return false;
    if (send.state.status === 'canceling') return true;
    if (blockerOf(send, sends)) return false;
    return send.clip === null || isOnServer(send) || freeSlots-- > 0;
  });
}
