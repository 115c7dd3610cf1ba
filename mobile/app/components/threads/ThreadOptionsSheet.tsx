import type { Thread, UpdateThreadBody } from '@voicemail/contract';
import { useState, type ReactElement } from 'react';
import type { ThreadActions } from '../../../hooks/threads/useThreadActions';
import { confirm } from '../../../utils/confirm';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { ReportSheet } from './ReportSheet';

interface ThreadOptionsSheetProps {
  /** The other party. */
  name: string;
  thread: Thread;
  onChange(change: UpdateThreadBody): void;
  onReport: ThreadActions['report'];
  onClose(): void;
  /** Offers "Mark as read" when it is unread. An open thread has no need to. */
  canMarkRead?: boolean;
}

export function ThreadOptionsSheet({
  name,
  thread,
  onChange,
  onReport,
  onClose,
  canMarkRead = false,
}: ThreadOptionsSheetProps): ReactElement {
  const [isReporting, setReporting] = useState(false);
  const read = canMarkRead && thread.unread;
  const isOpen = thread.status === 'open';

  function choose(change: UpdateThreadBody): void {
    onClose();
    onChange(change);
  }

  async function block(): Promise<void> {
    const isSure = await confirm({
      title: `Block ${name}?`,
      message:
        "They won't be able to write to you, here or in any other conversation, and won't be told why. You both keep your messages.",
      confirmLabel: 'Block',
      destructive: true,
    });
    if (isSure) choose({ blocked: true });
  }

  if (isReporting) {
    return <ReportSheet name={name} onReport={onReport} onClose={onClose} />;
  }
  return (
    <Sheet visible flush title={name} onClose={onClose}>
      <ListRow
        icon={read ? 'envelope-open-o' : 'envelope-o'}
        title={read ? 'Mark as read' : 'Mark as unread'}
        onPress={() =>
          choose(read ? { read, upToSeq: thread.lastSeq } : { read })
        }
      />
      {thread.side === 'holder' && (
        <ListRow
          icon={isOpen ? 'check' : 'undo'}
          title={isOpen ? 'Close conversation' : 'Reopen conversation'}
          onPress={() => choose({ status: isOpen ? 'closed' : 'open' })}
        />
      )}
      {!thread.otherPartyDeleted && (
        <>
          <ListRow
            icon='ban'
            danger={!thread.blocked}
            title={thread.blocked ? 'Unblock' : 'Block'}
            onPress={() =>
              thread.blocked ? choose({ blocked: false }) : void block()
            }
          />
          <ListRow
            danger
            icon='flag-o'
            title='Report'
            onPress={() => setReporting(true)}
          />
        </>
      )}
    </Sheet>
  );
}
