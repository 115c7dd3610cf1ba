import type { Api, Platform } from '../platform';
import { eraseAccount } from './eraseAccount';

export function registerErasure(api: Api, platform: Platform): void {
  api.delete(
    '/me',
    { schema: { summary: 'Delete the account, with its records and videos' } },
    async ({ userId }, reply) => {
      await eraseAccount(platform, userId);
      return reply.code(204).send();
    }
  );
}
