import { forgetPendingLink } from '../links/pendingLink';
import { eraseOutbox } from './deviceOutbox';
import { withdrawSend } from '../outbox/serverCalls';
import type { Send } from '../outbox/types';
import { notifier } from '../push/notifier';
import { clearAccountStorage } from '../storage/accountStorage';
import type { Account } from './account';
import { signInStore } from './signInStore';

export type Departure = 'signedOut' | 'deleted' | 'refused' | 'switching';

/** The sends go first, since withdrawing them takes the token. */
async function tellServer(
  { api }: Account,
  dropped: Promise<Send[]>
): Promise<void> {
  const items = await dropped.catch(() => []);
  await Promise.allSettled(items.map(item => withdrawSend(api, item)));
  await api.signOut();
}

function forgetUser(account: Account): unknown[] {
  return [
    signInStore.forget(account.signIn.user.id),
    ...STEPS.refused(account),
    forgetPendingLink(),
    clearAccountStorage(account.accountKey),
  ];
}

const STEPS: Record<Departure, (account: Account) => unknown[]> = {
  signedOut: account => {
    const dropped = eraseOutbox(account.accountKey);
    // With no network, the device still forgets the user.
    tellServer(account, dropped).catch(() => {});
    return [dropped, ...forgetUser(account)];
  },
  deleted: account => [eraseOutbox(account.accountKey), ...forgetUser(account)],
  // Unsent clips and drafts wait for the same user to sign in again.
  refused: account => [
    signInStore.forgetToken(account.signIn),
    account.savedCache.discard(),
    notifier.dismissAll(),
  ],
  // Another tab may still be this user.
  switching: () => [notifier.dismissAll()],
};

/** Call it once the account's screens are gone, so that none writes afterwards. */
export async function leaveAccount(
  account: Account,
  departure: Departure
): Promise<void> {
  await Promise.allSettled(STEPS[departure](account));
}
