import { greetingShape, idParams, pageShape } from '@voicemail/contract/shapes';
import { eq } from 'drizzle-orm';
import { actAs } from '../accounts';
import { companies } from '../companies/tables';
import type { Api, Platform } from '../platform';
import { findMailbox } from '../subscriptions';
import { deleteGreeting } from './editing';
import { eraseExpiredGreetings } from './expiry';
import { listGreetings } from './lineup';

const EXPIRY_SWEEP_MS = 60 * 60 * 1000;

/** Adding and editing may wait for a video, so `sends` has those routes. */
export function registerGreetings(api: Api, platform: Platform): void {
  platform.sweeps.add('expired greetings', EXPIRY_SWEEP_MS, () =>
    eraseExpiredGreetings(platform)
  );

  api.get(
    '/greetings',
    {
      schema: {
        summary: "The user's own greetings in order, hidden ones included",
        response: { 200: pageShape(greetingShape) },
      },
    },
    async ({ viewer }) => {
      const owned = eq(companies.ownerUserId, viewer.userId);
      const mailbox = await findMailbox(platform, platform.db, owned);
      const items = mailbox
        ? await listGreetings(platform, mailbox, viewer, 'holder')
        : [];
      return { items, nextCursor: null };
    }
  );

  api.delete(
    '/greetings/:id',
    {
      schema: { summary: 'Delete a greeting and its video', params: idParams },
    },
    async ({ viewer, params }, reply) => {
      await actAs(platform, viewer, acting =>
        deleteGreeting(acting, params.id)
      );
      return reply.code(204).send();
    }
  );
}
