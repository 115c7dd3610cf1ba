import {
  blockerOf,
  followersOf,
  mayArriveAnyway,
} from '../../services/outbox/queue';
import {
  describeSend,
  type SendSituation,
  type StatusWords,
} from '../../services/outbox/statusWords';
import { useAccountOutbox } from '../../store/outbox';
import { confirm, tell } from '../../utils/confirm';
import { useOnline } from '../common/useOnline';
import {
  needsAttention,
  useOutboxValue,
  useSendProgress,
  type Send,
} from './useOutbox';

export const SENT_ANYWAY = 'What you canceled had already been sent.';

export interface SendStatusView extends StatusWords {
  /** Null when no meter belongs on show. */
  fraction: number | null;
  /** The one way forward to offer, if the send needs the user. */
  remedy: 'retry' | 'redirect' | 'rename' | null;
  /** Null while a text is on the wire, and once it is canceled. */
  dropLabel: 'Cancel' | 'Discard' | null;
  retry(): void;
  /** Asks first. */
  drop(): void;
}

function remedyFor({ state, target }: Send): SendStatusView['remedy'] {
  if (state.status === 'failed' || state.status === 'retrying') return 'retry';
  if (state.status !== 'refused') return null;
  const { code } = state.refusal;
  if (target.kind === 'thread' && code === 'open_thread_limit') {
    return 'redirect';
  }
  const isAboutName = code === 'duplicate_category' || code === 'invalid';
  return target.kind === 'greeting' && isAboutName ? 'rename' : 'retry';
}

function dropLabelFor(
  item: Send,
  { isOnline, blocker }: SendSituation
): SendStatusView['dropLabel'] {
  const { status } = item.state;
  if (needsAttention(item)) return 'Discard';
  if (status === 'canceling') return null;
  const isLeaving =
    isOnline && (status === 'sending' || (status === 'queued' && !blocker));
  return !item.clip && isLeaving ? null : 'Cancel';
}

function confirmDrop(item: Send, followers: number): Promise<boolean> {
  const noun = item.clip ? 'video' : 'message';
  const others = followers === 1 ? 'the message' : `the ${followers} messages`;
  const fate = mayArriveAnyway(item)
    ? "It won't be sent, unless all of it has already reached the server."
    : "It won't be sent.";
  const behind = followers ? `, along with ${others} waiting behind it` : '';
  return confirm({
    title: `Discard this ${noun}?`,
    message: `${fate} It will be deleted from this device${behind}.`,
    confirmLabel: `Discard ${noun}`,
    cancelLabel: 'Keep it',
    destructive: true,
  });
}

/** The outbox shows its own storage failures, in `OutboxNotice`. */
export function runCommand(command: Promise<unknown>): void {
  command.catch(() => undefined);
}

export function useOutboxStatus(item: Send): SendStatusView {
  const outbox = useAccountOutbox();
  const isOnline = useOnline();
  const fraction = useSendProgress(item);
  const blocker = useOutboxValue(({ items }) => blockerOf(item, items));
  const situation = { isOnline, blocker, percent: Math.round(fraction * 100) };
  const { status } = item.state;
  const hasMeter =
    item.clip !== null &&
    status !== 'refused' &&
    status !== 'canceling' &&
    (fraction > 0 || status === 'sending');

  const drop = async (): Promise<void> => {
    const followers = followersOf(item, outbox.store.storedSends());
    if (!(await confirmDrop(item, followers.length))) return;
    if (outbox.store.find(item.id)) await outbox.cancel(item.id);
    else await tell({ title: 'Too late to cancel', message: SENT_ANYWAY });
  };

  return {
    ...describeSend(item, situation),
    fraction: hasMeter ? fraction : null,
    remedy: remedyFor(item),
    dropLabel: dropLabelFor(item, situation),
    retry: () => runCommand(outbox.retry(item.id)),
    drop: () => runCommand(drop()),
  };
}
