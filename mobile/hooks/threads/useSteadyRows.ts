import type { Thread } from '@voicemail/contract';
import { useMemo, useState } from 'react';
import { queryKeys } from '../../services/api/queryKeys';
import {
  describeConversation,
  type Conversation,
} from '../../services/threads/conversations';
import { useSession } from '../account/useSession';

export interface SteadyRows {
  rows: Conversation[];
  /** Something unread waits to move to the top. */
  hasNews: boolean;
  setAtTop(isAtTop: boolean): void;
}

/**
 * Away from the top, rows change in place but none moves, joins or leaves, so
 * that a tap opens the row that it was aimed at. Older pages still follow on.
 */
export function useSteadyRows(latest: Conversation[]): SteadyRows {
  const { queryClient } = useSession();
  const [held, setHeld] = useState<Conversation[] | null>(null);

  const heldIds = new Set(held?.map(row => row.threadId));
  const oldestAt = held?.at(-1)?.at ?? '';
  const older = latest.filter(
    ({ at, threadId }) => at <= oldestAt && !heldIds.has(threadId)
  );
  if (held && older.length > 0) setHeld([...held, ...older]);

  const rows = useMemo(() => {
    if (!held) return latest;
    const listed = new Map(latest.map(row => [row.threadId, row]));
    const unlisted = (id: string): Conversation | null =>
      describeConversation(
        queryClient.getQueryData<Thread>(queryKeys.thread(id)) ?? undefined,
        []
      );
    return held.flatMap(
      ({ threadId }) => listed.get(threadId) ?? unlisted(threadId) ?? []
    );
  }, [held, latest, queryClient]);

  const newestAt = held?.[0]?.at;
  return {
    rows,
    hasNews:
      newestAt !== undefined &&
      latest.some(({ at, thread }) => at > newestAt && thread?.unread),
    setAtTop: isAtTop => setHeld(now => (isAtTop ? null : (now ?? latest))),
  };
}
