import { forgetPendingLink } from '../links/pendingLink';
import { eraseOutbox } from '../outbox/deviceOutbox';
import { notifier } from '../push/notifier';
import { clearAccountStorage } from '../storage/accountStorage';
import type { Account } from './account';
import { signInStore } from './signInStore';

export type Departure = 'signedOut' | 'deleted' | 'refused' | 'switching';

const STEPS: Record<Departure, (account: Account) => unknown[]> = {
  signedOut: account => {
    // With no network, the device still forgets the token.
    account.api.signOut().catch(() => {});
    return STEPS.deleted(account);
  },
  deleted: account => [
    signInStore.forget(account.signIn.user.id),
    ...STEPS.refused(account),
    forgetPendingLink(),
    eraseOutbox(account.accountKey),
    clearAccountStorage(account.accountKey),
  ],
  // Unsent clips and drafts wait for the same user to sign in again.
  refused: account => [
    signInStore.forgetToken(account.signIn),
    account.savedCache.discard(),
    notifier.dismissAll(),
  ],
  // Another tab may still be this user.
  switching: () => [forgetPendingLink(), notifier.dismissAll()],
};

/** Call it once the account's screens are gone, so that none writes afterwards. */
export async function leaveAccount(
  account: Account,
  departure: Departure
): Promise<void> {
  await Promise.allSettled(STEPS[departure](account));
}
