import type { ReactElement } from 'react';
import { useNoticeAddress } from '../../../hooks/account/useNoticeAddress';
import type { ThreadView } from '../../../hooks/threads/useThread';
import { Notice } from '../common/Notice';

/** Under the last message: that some are missing, or what happens next. */
export function ThreadNote({
  view: { conversation, history, isBehind },
}: {
  view: ThreadView;
}): ReactElement | null {
  const address = useNoticeAddress();
  if (isBehind) {
    return (
      <Notice
        tone='warning'
        message="Newer messages aren't loaded. They will appear once the server can be reached."
      />
    );
  }

  const thread = conversation?.thread;
  const { messages = [], hasOlder } = history.held ?? {};
  const isUnanswered =
    thread?.side === 'caller' &&
    thread.status === 'open' &&
    thread.accepting &&
    !thread.blocked &&
    !hasOlder &&
    new Set(messages.map(message => message.senderUserId)).size === 1;
  if (!isUnanswered) return null;
  const later = address
    ? `You can leave now: we'll email ${address} when it comes.`
    : 'You can leave now, and come back to Conversations later.';
  return (
    <Notice
      tone='success'
      title={`${thread.company.name} has your video`}
      message={`Their answer will appear here. ${later}`}
    />
  );
}
