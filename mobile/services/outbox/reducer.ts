import { isOnServer, wantsAttempt } from './queue';
import type { Send, SendRefusal, SendState, SendTarget } from './types';

/** The waits after the first, second and third failure in a row. */
const RETRY_WAITS_MS = [30_000, 120_000, 600_000] as const;
const FAILURES_SHOWN_AS_FAILED = 3;

/** What an attempt reports. */
export type AttemptEvent =
  | { type: 'started'; now: number }
  | { type: 'confirmed'; bytes: number }
  /** No network or no sign-in, neither of which is a failure. */
  | { type: 'paused' }
  | { type: 'broke'; now: number; reason: string }
  | { type: 'refused'; refusal: SendRefusal }
  | { type: 'videoErased'; nextVideoId: string }
  | { type: 'delivered' }
  | { type: 'withdrawn' };

/** What the user or the app asks for. */
export type CommandEvent =
  | { type: 'wake' }
  | { type: 'retry' }
  | { type: 'retarget'; target: SendTarget }
  | { type: 'cancel' }
  | { type: 'dismiss' };

export type SendEvent = AttemptEvent | CommandEvent;

const QUEUED: SendState = { status: 'queued' };
const CANCELING: SendState = { status: 'canceling', retryAt: null };

export function newSend(
  content: Pick<
    Send,
    'id' | 'createdAt' | 'target' | 'text' | 'clip' | 'videoId'
  >
): Send {
  return {
    ...content,
    announced: false,
    confirmedBytes: 0,
    failures: 0,
    state: QUEUED,
  };
}

/**
 * The item after an event, or undefined once it leaves the outbox. An event
 * that doesn't apply to its state returns the very same item.
 */
export function advance(item: Send, event: SendEvent): Send | undefined {
  const { state } = item;
  if (state.status === 'sentAnyway') {
    return event.type === 'dismiss' ? undefined : item;
  }
  if (state.status === 'canceling') return whileCanceling(item, event);
  if (event.type === 'cancel') {
    return { ...item, failures: 0, state: CANCELING };
  }
  if (event.type === 'started') {
    return wantsAttempt(item, event.now)
      ? attempting({ ...item, announced: true }, false)
      : item;
  }
  return 'moved' in state
    ? whileAttempting(item, state.moved, event)
    : whileAtRest(item, event);
}

function attempting(item: Send, moved: boolean): Send {
  const status = isOnServer(item) ? 'processing' : 'sending';
  return { ...item, state: { status, moved } };
}

function whileAttempting(
  item: Send,
  moved: boolean,
  event: SendEvent
): Send | undefined {
  switch (event.type) {
    case 'confirmed': {
      if (event.bytes === item.confirmedBytes) return item;
      const grew = event.bytes > item.confirmedBytes;
      const failures = grew ? 0 : item.failures;
      return attempting(
        { ...item, confirmedBytes: event.bytes, failures },
        moved || grew
      );
    }
    case 'paused':
      return { ...item, state: QUEUED };
    case 'broke':
      return moved ? { ...item, state: QUEUED } : afterFailure(item, event);
    case 'refused':
      return {
        ...item,
        // A refused text leaves nothing on the server to withdraw.
        announced: item.clip !== null,
        state: { status: 'refused', refusal: event.refusal },
      };
    case 'videoErased':
      return {
        ...item,
        videoId: event.nextVideoId,
        announced: false,
        confirmedBytes: 0,
        state: QUEUED,
      };
    case 'delivered':
      return undefined;
    default:
      return item;
  }
}

function afterFailure(
  item: Send,
  { now, reason }: { now: number; reason: string }
): Send {
  const wait = RETRY_WAITS_MS[item.failures];
  const retryAt = wait === undefined ? null : now + wait;
  const failures = item.failures + 1;
  const state: SendState =
    retryAt !== null && failures < FAILURES_SHOWN_AS_FAILED
      ? { status: 'retrying', retryAt }
      : { status: 'failed', retryAt, reason };
  return { ...item, failures, state };
}

function whileAtRest(item: Send, event: SendEvent): Send {
  const { status } = item.state;
  switch (event.type) {
    case 'wake':
      return status === 'retrying' || status === 'failed'
        ? { ...item, state: QUEUED }
        : item;
    case 'retry':
      return { ...item, failures: 0, state: QUEUED };
    case 'retarget':
      // Only while the server can't be carrying out the old target.
      return status === 'refused' || !item.announced
        ? { ...item, target: event.target, failures: 0, state: QUEUED }
        : item;
    default:
      return item;
  }
}

function whileCanceling(item: Send, event: SendEvent): Send | undefined {
  switch (event.type) {
    case 'withdrawn':
      return undefined;
    case 'delivered':
      return { ...item, state: { status: 'sentAnyway' } };
    case 'wake':
      return { ...item, state: CANCELING };
    case 'broke': {
      // A cancel never gives up, since the server might deliver the send.
      const wait = RETRY_WAITS_MS[item.failures] ?? RETRY_WAITS_MS[2];
      return {
        ...item,
        failures: item.failures + 1,
        state: { status: 'canceling', retryAt: event.now + wait },
      };
    }
    default:
      return item;
  }
}
