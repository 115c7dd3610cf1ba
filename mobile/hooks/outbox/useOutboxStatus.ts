import {
  blockerOf,
  followersOf,
  mayArriveAnyway,
} from '../../services/outbox/queue';
import {
  describeSend,
  summarizeSend,
  type SendSituation,
  type StatusWords,
} from '../../services/outbox/statusWords';
import { useAccountOutbox } from '../../store/outbox';
import { confirm, tell } from '../../utils/confirm';
import { useOnline } from '../common/useOnline';
import { saveVideo, type VideoLabel } from '../player/saveVideo';
import {
  needsAttention,
  useOutboxValue,
  useSendProgress,
  type Send,
} from './useOutbox';

export const SENT_ANYWAY = 'What you canceled had already been sent.';

interface SendStatusView extends StatusWords {
  /** Null when no meter belongs on show. */
  fraction: number | null;
  /** The one way forward to offer, if the send needs the user. */
  remedy: 'retry' | 'redirect' | 'rename' | null;
  /** Null while a text is on the wire, and once it is canceled. */
  dropLabel: 'Cancel' | 'Discard' | null;
  retry(): void;
  /** Null when there is no clip to keep. */
  save: (() => void) | null;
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
  send: Send,
  { isOnline, blocker }: SendSituation
): SendStatusView['dropLabel'] {
  const { status } = send.state;
  if (needsAttention(send)) return 'Discard';
  if (status === 'canceling') return null;
  const isLeaving =
    isOnline && (status === 'sending' || (status === 'queued' && !blocker));
  return !send.clip && isLeaving ? null : 'Cancel';
}

function labelOf({ target, createdAt }: Send): VideoLabel {
  if (target.kind === 'thread')
    return { who: target.company.name, when: createdAt };
  return {
    who: target.kind === 'reply' ? 'Reply' : 'Greeting',
    when: createdAt,
  };
}

function confirmDrop(send: Send, followers: number): Promise<boolean> {
  const noun = send.clip ? 'video' : 'message';
  const others = followers === 1 ? 'the message' : `the ${followers} messages`;
  const fate = mayArriveAnyway(send)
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

export function useSendHeadline(send: Send | undefined): string | null {
  const isOnline = useOnline();
  return send ? summarizeSend(send, isOnline) : null;
}

export function useOutboxStatus(send: Send): SendStatusView {
  const outbox = useAccountOutbox();
  const isOnline = useOnline();
  const fraction = useSendProgress(send);
  const blocker = useOutboxValue(({ sends }) => blockerOf(send, sends));
  const situation = { isOnline, blocker, percent: Math.round(fraction * 100) };
  const {
    clip,
    state: { status },
  } = send;
  const hasMeter =
    clip !== null &&
    status !== 'refused' &&
    status !== 'canceling' &&
    (fraction > 0 || status === 'sending');

  const drop = async (): Promise<void> => {
    const followers = followersOf(send, outbox.store.storedSends());
    if (!(await confirmDrop(send, followers.length))) return;
    if (outbox.store.find(send.id)) await outbox.cancel(send.id);
    else await tell({ title: 'Too late to cancel', message: SENT_ANYWAY });
  };

  return {
    ...describeSend(send, situation),
    fraction: hasMeter ? fraction : null,
    remedy: remedyFor(send),
    dropLabel: dropLabelFor(send, situation),
    retry: () => runCommand(outbox.retry(send.id)),
    save:
      clip && status !== 'canceling'
        ? () => void saveVideo(clip, labelOf(send))
        : null,
    drop: () => runCommand(drop()),
  };
}
