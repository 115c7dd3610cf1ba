import {
  idParams,
  inboxSummaryShape,
  messageShape,
  messagesQuery,
  pageShape,
  threadIdsShape,
  threadShape,
  threadsQuery,
  updateThreadBody,
} from '@voicemail/contract/shapes';
import type { Api, Platform } from '../platform';
import { findErasedThreads, listMessages, listThreads } from './lists';
import { markThread } from './marking';
import { presentThread } from './present';
import { indexStoredThreads } from './searchIndex';
import { summarizeInbox } from './summary';

/** Sending may wait for a video, so `sends` has those routes. */
export function registerThreads(api: Api, platform: Platform): void {
  platform.sweeps.catchUp('thread search', () => indexStoredThreads(platform));

  api.get(
    '/threads',
    {
      schema: {
        summary: "The threads of the user's current role, newest first",
        querystring: threadsQuery,
        response: { 200: pageShape(threadShape) },
      },
    },
    ({ viewer, query }) => listThreads(platform, viewer, query)
  );

  api.get(
    '/threads/:id',
    {
      schema: {
        summary: 'One thread',
        params: idParams,
        response: { 200: threadShape },
      },
    },
    ({ viewer, params }) =>
      presentThread(platform, platform.db, viewer, params.id)
  );

  api.patch(
    '/threads/:id',
    {
      schema: {
        summary: 'Close, reopen, mark read or unread, block or unblock',
        params: idParams,
        body: updateThreadBody,
        response: { 200: threadShape },
      },
    },
    ({ viewer, params, body }) => markThread(platform, viewer, params.id, body)
  );

  api.get(
    '/threads/:id/messages',
    {
      schema: {
        summary: 'Messages: the newest page first, each page in time order',
        params: idParams,
        querystring: messagesQuery,
        response: { 200: pageShape(messageShape) },
      },
    },
    ({ viewer, params, query }) =>
      listMessages(platform, viewer, params.id, query)
  );

  api.get(
    '/me/inbox',
    {
      schema: {
        summary:
          'Counts of unread (up to 100) and waiting (up to 1,000) threads, and their categories',
        response: { 200: inboxSummaryShape },
      },
    },
    ({ userId }) => summarizeInbox(platform.db, userId)
  );

  api.post(
    '/me/inbox/erased',
    {
      schema: {
        summary: 'Which of these threads are gone, or have a deleted party',
        body: threadIdsShape,
        response: { 200: threadIdsShape },
      },
    },
    async ({ userId, body }) => ({
      threadIds: await findErasedThreads(platform.db, userId, body.threadIds),
    })
  );
}
