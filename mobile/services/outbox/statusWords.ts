import { isOnServer, needsAttention } from './queue';
import type { Send, SendRefusal } from './types';

export interface SendSituation {
  isOnline: boolean;
  percent: number;
  /** The earlier send that this one waits for. */
  blocker: Send | undefined;
}

export interface StatusWords {
  headline: string;
  detail?: string;
}

function describeWait(send: Send, blocker?: Send): string {
  if (!blocker) return send.clip ? 'Waiting to send' : 'Sending…';
  return blocker.target.kind === 'thread'
    ? 'Will send after your first video'
    : 'Will send after the one before it';
}

function describeRefusal({ message, liftsAt }: SendRefusal): string {
  if (liftsAt === undefined) return message;
  const time = new Date(Math.ceil(liftsAt / 60_000) * 60_000).toLocaleString(
    'en-US',
    { weekday: 'long', hour: 'numeric', minute: '2-digit' }
  );
  return `${message} You can retry from ${time}.`;
}

/** For a row of a list, which has room for no detail and shows no progress. */
export function summarizeSend(send: Send, isOnline: boolean): string {
  if (needsAttention(send)) return 'Not sent';
  return isOnline || isOnServer(send) ? 'Sending' : 'Will send when online';
}

/** Never says "Sent": a sent send has left the outbox. */
export function describeSend(
  send: Send,
  { isOnline, percent, blocker }: SendSituation
): StatusWords {
  const { state } = send;
  switch (state.status) {
    case 'refused':
      return { headline: 'Not sent', detail: describeRefusal(state.refusal) };
    case 'sentAnyway':
      return { headline: 'Too late to cancel' };
    case 'canceling':
      if (isOnline && state.retryAt === null) return { headline: 'Canceling…' };
      return {
        headline: 'Will cancel when online',
        ...(isOnServer(send) && {
          detail: 'It has finished uploading, so it may arrive before then.',
        }),
      };
    case 'failed':
      return {
        headline: 'Sending failed',
        detail: isOnline ? state.reason : 'Will send when online',
      };
  }
  if (isOnServer(send)) {
    return isOnline && state.status !== 'retrying'
      ? { headline: 'Uploaded. Preparing the video…' }
      : { headline: 'Uploaded. Will confirm when back in touch' };
  }
  if (!isOnline) return { headline: 'Will send when online' };
  if (state.status === 'retrying') {
    const wait = send.failures > 1 ? '2 minutes' : '30 seconds';
    return { headline: "Couldn't send", detail: `Will retry within ${wait}.` };
  }
  if (state.status === 'queued')
    return { headline: describeWait(send, blocker) };
  return { headline: send.clip ? `Sending ${percent}%` : 'Sending…' };
}
