import { isOnServer } from './queue';
import type { Send } from './types';

export interface SendSituation {
  isOnline: boolean;
  percent: number;
  /** The earlier item that this one waits for. */
  blocker: Send | undefined;
}

export interface StatusWords {
  headline: string;
  detail?: string;
}

function describeWait(item: Send, blocker?: Send): string {
  if (!blocker) return item.clip ? 'Waiting to send' : 'Sending…';
  return blocker.target.kind === 'thread'
    ? 'Will send after your first video'
    : 'Will send after the one before it';
}

/** Never says "Sent": a sent item has left the outbox. */
export function describeSend(
  item: Send,
  { isOnline, percent, blocker }: SendSituation
): StatusWords {
  const { state } = item;
  switch (state.status) {
    case 'refused':
      return { headline: 'Not sent', detail: state.refusal.message };
    case 'sentAnyway':
      return { headline: 'Too late to cancel' };
    case 'canceling':
      if (isOnline && state.retryAt === null) return { headline: 'Canceling…' };
      return {
        headline: 'Will cancel when online',
        ...(isOnServer(item) && {
          detail: 'It has finished uploading, so it may arrive before then.',
        }),
      };
    case 'failed':
      return {
        headline: 'Sending failed',
        detail: isOnline ? state.reason : 'Will send when online',
      };
  }
  if (isOnServer(item)) {
    return isOnline && state.status !== 'retrying'
      ? { headline: 'Uploaded. Preparing the video…' }
      : { headline: 'Uploaded. Will confirm when back in touch' };
  }
  if (!isOnline) return { headline: 'Will send when online' };
  if (state.status === 'retrying') {
    const wait = item.failures > 1 ? '2 minutes' : '30 seconds';
    return { headline: "Couldn't send", detail: `Will retry within ${wait}.` };
  }
  if (state.status === 'queued')
    return { headline: describeWait(item, blocker) };
  return { headline: item.clip ? `Sending ${percent}%` : 'Sending…' };
}
