import { z } from 'zod';
import { tryLockAccount, updateUser } from '../accounts';
import type { Api, Platform } from '../platform';
import { UNSUBSCRIBE_PAGES } from './letters';

const signedText = (userId: string): string => `unsubscribe:${userId}`;

export function unsubscribePath({ signer }: Platform, userId: string): string {
  return `/unsubscribe/${userId}/${signer.sign(signedText(userId))}`;
}

function stopMail(platform: Platform, userId: string): Promise<void> {
  return platform.db.transaction(async tx => {
    if (!(await tryLockAccount(tx, userId))) return;
    await updateUser({ platform, tx, userId }, { emailNotices: false });
  });
}

/** Mail scanners fetch every link, so a GET only asks (RFC 8058). */
export function addUnsubscribeRoute(api: Api, platform: Platform): void {
  // A mailbox posts a form, in either encoding, that says nothing we need.
  api.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    (_request, _body, done) => done(null)
  );
  api.route({
    method: ['GET', 'POST'],
    url: '/unsubscribe/:userId/:signature',
    config: { access: 'public' },
    schema: {
      hide: true,
      params: z.object({ userId: z.string(), signature: z.string() }),
    },
    handler: async ({ method, params: { userId, signature } }, reply) => {
      // With no referrer at all, the form's Origin is "null", which local mode refuses.
      void reply
        .type('text/html; charset=utf-8')
        .header('referrer-policy', 'same-origin');
      if (!platform.signer.verify(signedText(userId), signature)) {
        return reply.code(404).send(UNSUBSCRIBE_PAGES.broken);
      }
      if (method !== 'POST') return UNSUBSCRIBE_PAGES.ask;
      await stopMail(platform, userId);
      return UNSUBSCRIBE_PAGES.done;
    },
  });
}
