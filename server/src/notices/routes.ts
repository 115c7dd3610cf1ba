import type { AddressInfo } from 'node:net';
import { pageShape, unreadMessageShape } from '@voicemail/contract/shapes';
import type { Api, Platform } from '../platform';
import { workOnMail } from './mailing';
import { listUnreadMessages } from './unread';
import { addUnsubscribeRoute } from './unsubscribe';

export async function registerNotices(
  api: Api,
  platform: Platform
): Promise<void> {
  // Only local mode mails with no PUBLIC_URL, and PORT=0 leaves the port open till now.
  let { port } = platform.config;
  api.addHook('onListen', async () => {
    ({ port } = api.server.address() as AddressInfo);
  });
  workOnMail(
    platform,
    () => platform.config.publicUrl ?? `http://localhost:${port}`
  );

  api.get(
    '/me/unread',
    {
      schema: {
        summary:
          'The newest unseen message of each unread thread, in both roles',
        response: { 200: pageShape(unreadMessageShape) },
      },
    },
    async ({ userId }) => ({
      items: await listUnreadMessages(platform.db, userId),
      nextCursor: null,
    })
  );

  // In a scope of its own, since it takes bodies that no other route does.
  await api.register(async scope => addUnsubscribeRoute(scope, platform));
}
