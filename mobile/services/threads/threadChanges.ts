import {
  MutationObserver,
  type MutationOptions,
  type QueryClient,
} from '@tanstack/react-query';
import type { Thread, UpdateThreadBody } from '@voicemail/contract';
import { isRefusal } from '../../utils/failures';
import type { Api } from '../api';
import { queryKeys } from '../api/queryKeys';
import { cacheThread, followThread } from './threadCache';
import { findCachedThread } from './threadLists';

export type ThreadChange = UpdateThreadBody & { threadId: string };

/** For each thread, the last message that was on screen. */
type ReadMarks = Record<string, number>;

type ThreadApi = Pick<Api, 'getThread' | 'updateThread'>;

function readMarks(client: QueryClient): ReadMarks {
  return client.getQueryData<ReadMarks>(queryKeys.readMarks) ?? {};
}

/** Drops a thread's mark, unless the user has read further since. */
function dropReadMark(
  client: QueryClient,
  { threadId, upToSeq = Infinity }: ThreadChange
): void {
  const { [threadId]: seq = 0, ...others } = readMarks(client);
  if (seq <= upToSeq) client.setQueryData(queryKeys.readMarks, others);
}

export function threadChange(
  client: QueryClient,
  api: ThreadApi
): MutationOptions<Thread, Error, ThreadChange> {
  return {
    // In order, so that "unread" is not overtaken by an earlier "read".
    scope: { id: 'threadChanges' },
    mutationFn: ({ threadId, ...body }) => api.updateThread(threadId, body),
    onSuccess: (thread, change) => {
      if (change.read !== undefined) dropReadMark(client, change);
      cacheThread(client, thread);
      // A message may have come since that reply.
      void followThread(client, api, thread.id);
      void client.invalidateQueries({ queryKey: queryKeys.inboxSummary });
    },
  };
}

async function sendReadMark(
  client: QueryClient,
  api: ThreadApi,
  threadId: string,
  upToSeq: number
): Promise<void> {
  const change = { threadId, read: true, upToSeq };
  const mutation = new MutationObserver(client, threadChange(client, api));
  await mutation.mutate(change).catch(error => {
    if (isRefusal(error, 'not_found')) dropReadMark(client, change);
  });
  mutation.reset();
}

/** The mark is saved with the cache until the server has it. */
export function markRead(
  client: QueryClient,
  api: ThreadApi,
  threadId: string,
  upToSeq: number
): Promise<void> {
  const marks = { ...readMarks(client), [threadId]: upToSeq };
  client.setQueryData(queryKeys.readMarks, marks);
  const thread = findCachedThread(client, threadId);
  if (thread && thread.lastSeq <= upToSeq) {
    cacheThread(client, { ...thread, unread: false });
  }
  return sendReadMark(client, api, threadId, upToSeq);
}

export async function sendWaitingReadMarks(
  client: QueryClient,
  api: ThreadApi
): Promise<void> {
  await Promise.all(
    Object.entries(readMarks(client)).map(([threadId, seq]) =>
      sendReadMark(client, api, threadId, seq)
    )
  );
}
