import type { Thread, UpdateThreadBody } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface ThreadOptionsSheetProps {
  title: string;
  thread: Thread;
  onChange(change: UpdateThreadBody): void;
  onClose(): void;
  /** Offers "Mark as read" when it is unread. An open thread has no need to. */
  canMarkRead?: boolean;
}

export function ThreadOptionsSheet({
  title,
  thread,
  onChange,
  onClose,
  canMarkRead = false,
}: ThreadOptionsSheetProps): ReactElement {
  const read = canMarkRead && thread.unread;
  const isOpen = thread.status === 'open';

  function choose(change: UpdateThreadBody): void {
    onClose();
    onChange(change);
  }

  return (
    <Sheet visible flush title={title} onClose={onClose}>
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
    </Sheet>
  );
}
