import type { SendTarget } from '@voicemail/contract';
import { isOnServer, wantsAttempt } from './queue';
import type { Send, SendRefusal, SendState } from './types';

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
  /** The upload has to start again, unsealed. */
  | { type: 'videoLost'; nextVideoId: string }
  | { type: 'delivered' | 'withdrawn' };

/** What the user or the app asks for. */
export type CommandEvent =
  | { type: 'wake' | 'retry' | 'cancel' | 'dismiss' }
  | { type: 'retarget'; target: SendTarget };

export type SendEvent = AttemptEvent | CommandEvent;

const QUEUED: SendState = { status: 'queued' };
const CANCELING: SendState = { status: 'canceling', retryAt: null };

export function newSend(
  content: Pick<
    Send,
    'id' | 'createdAt' | 'target' | 'text' | 'clip' | 'videoId' | 'sealKey'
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
 * The send after an event, or undefined once it leaves the outbox. An event
 * that doesn't apply to its state returns the very same send.
 */
export function reduceSend(send: Send, event: SendEvent): Send | undefined {
  const { state } = send;
  if (state.status === 'sentAnyway') {
    return event.type === 'dismiss' ? undefined : send;
  }
  if (state.status === 'canceling') return whileCanceling(send, event);
  if (event.type === 'cancel') {
    return { ...send, failures: 0, state: CANCELING };
  }
  if (event.type === 'started') {
    return wantsAttempt(send, event.now)
      ? attempting({ ...send, announced: true }, false)
      : send;
  }
  return 'moved' in state
    ? whileAttempting(send, state.moved, event)
    : whileAtRest(send, event);
}

function attempting(send: Send, moved: boolean): Send {
  const status = isOnServer(send) ? 'processing' : 'sending';
  return { ...send, state: { status, moved } };
}

function whileAttempting(
  send: Send,
  moved: boolean,
  event: SendEvent
): Send | undefined {
  switch (event.type) {
    case 'confirmed': {
      if (event.bytes === send.confirmedBytes) return send;
      const grew = event.bytes > send.confirmedBytes;
      const failures = grew ? 0 : send.failures;
      return attempting(
        { ...send, confirmedBytes: event.bytes, failures },
        moved || grew
      );
    }
    case 'paused':
      return { ...send, state: QUEUED };
    case 'broke':
      return moved ? { ...send, state: QUEUED } : afterFailure(send, event);
    case 'refused':
      return {
        ...send,
        // A refused text leaves nothing on the server to withdraw.
        announced: send.clip !== null,
        state: { status: 'refused', refusal: event.refusal },
      };
    case 'videoLost':
      return {
        ...send,
        videoId: event.nextVideoId,
        sealKey: undefined,
        announced: false,
        confirmedBytes: 0,
        state: QUEUED,
      };
    case 'delivered':
      return undefined;
    default:
      return send;
  }
}

function afterFailure(
  send: Send,
  { now, reason }: { now: number; reason: string }
): Send {
  const wait = RETRY_WAITS_MS[send.failures];
  const retryAt = wait === undefined ? null : now + wait;
  const failures = send.failures + 1;
  const state: SendState =
    retryAt !== null && failures < FAILURES_SHOWN_AS_FAILED
      ? { status: 'retrying', retryAt }
      : { status: 'failed', retryAt, reason };
  return { ...send, failures, state };
}

function whileAtRest(send: Send, event: SendEvent): Send {
  const { status } = send.state;
  switch (event.type) {
    case 'wake':
      return status === 'retrying' || status === 'failed'
        ? { ...send, state: QUEUED }
        : send;
    case 'retry':
      return { ...send, failures: 0, state: QUEUED };
    case 'retarget':
      // Only while the server can't be carrying out the old target.
      return status === 'refused' || !send.announced
        ? { ...send, target: event.target, failures: 0, state: QUEUED }
        : send;
    default:
      return send;
  }
}

function whileCanceling(send: Send, event: SendEvent): Send | undefined {
  switch (event.type) {
    case 'withdrawn':
      return undefined;
    case 'delivered':
      return { ...send, state: { status: 'sentAnyway' } };
    case 'wake':
      return { ...send, state: CANCELING };
    case 'broke': {
      // A cancel never gives up, since the server might deliver the send.
      const wait = RETRY_WAITS_MS[send.failures] ?? RETRY_WAITS_MS[2];
      return {
        ...send,
        failures: send.failures + 1,
        state: { status: 'canceling', retryAt: event.now + wait },
      };
    }
    default:
      return send;
  }
}
