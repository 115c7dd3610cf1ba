import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import type { ApiClient } from '../../testing/apiClient';
import {
  Account,
  openBusiness,
  signIn,
  startThread,
} from '../../testing/scenarios';
import { clusterEnv } from './backing';
import { startCluster, type TestCluster } from './services';
import { Upload } from './videos/support';

export const PATIENTLY = { timeout: 120_000, interval: 250 };

/** PostgreSQL and SeaweedFS for one file of tests. */
export function clusterForFile() {
  let cluster: TestCluster;
  beforeAll(async () => void (cluster = await startCluster()));
  afterAll(() => cluster.discard());
  return {
    service: (name: 'postgres' | 'seaweed') => cluster[name],
    /** Settings for an empty database and bucket. */
    freshEnv: () => clusterEnv(cluster.env, randomUUID()),
  };
}

/** The same sign-in, talking to another node. */
export function at({ url }: { url: string }, account: Account): Account {
  return new Account(url, account.token, account.user);
}

export async function openConversation(url: string) {
  const business = await openBusiness(url);
  const caller = await signIn(url);
  const { id } = await startThread(caller, business);
  const messagesPath = `/threads/${id}/messages`;
  return {
    ...business,
    caller,
    threadId: id,
    messagesPath,
    /** Posts a message that waits for its video, and leaves the uploading to the test. */
    async announce(bytes: Buffer) {
      const upload = await Upload.declare(caller, bytes);
      const message = { id: randomUUID(), videoId: upload.id };
      await caller.ok('POST', messagesPath, message);
      return upload;
    },
    /** The text or video id of each message after the first, oldest first. */
    async delivered(reader: ApiClient = business.holder) {
      const messages: any[] = [];
      for (let query = ''; ;) {
        const page = await reader.ok('GET', messagesPath + query);
        messages.unshift(...page.items);
        if (!page.nextCursor) break;
        query = `?cursor=${encodeURIComponent(page.nextCursor)}`;
      }
      return messages.slice(1).map(({ video, text }) => video?.id ?? text);
    },
  };
}
