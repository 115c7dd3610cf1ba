import { forgetLastScreen } from '../links/pendingLink';
import { clearAccountStorage } from '../storage/accountStorage';
import type { Account } from './account';
import { eraseUnsent } from './deviceOutbox';
import { signInStore } from './signInStore';
import { queueSignOut } from './signOuts';

/** `renewing` is a sign-out made in order to sign in again. */
export type Departure =
  'signedOut' | 'deleted' | 'refused' | 'renewing' | 'switching';

type Step = (account: Account) => unknown;

const FORGET_SIGN_IN: Step[] = [
  ({ signIn }) => signInStore.forgetToken(signIn),
  ({ savedCache }) => savedCache.discard(),
  ({ push }) => push.unregister(),
];

const FORGET_USER: Step[] = [
  ({ signIn }) => signInStore.forget(signIn.user.id),
  ...FORGET_SIGN_IN,
  forgetLastScreen,
  ({ accountKey }) => clearAccountStorage(accountKey),
];

const STEPS: Record<Departure, Step[]> = {
  signedOut: [
    async ({ signIn: { token }, accountKey }) => {
      const videoIds = await eraseUnsent(accountKey).catch(() => []);
      await queueSignOut({ token, videoIds });
    },
    ...FORGET_USER,
  ],
  deleted: [({ accountKey }) => eraseUnsent(accountKey), ...FORGET_USER],
  // After these two, drafts and sends wait for the same user to sign in again.
  refused: FORGET_SIGN_IN,
  renewing: [
    ({ signIn: { token } }) => queueSignOut({ token, videoIds: [] }),
    ...FORGET_SIGN_IN,
  ],
  // Another tab may still be this user.
  switching: [forgetLastScreen, ({ push }) => push.unregister()],
};

/** Call it once the account's screens are gone, so that none writes afterwards. */
export async function leaveAccount(
  account: Account,
  departure: Departure
): Promise<void> {
  for (const step of STEPS[departure]) {
    try {
      await step(account);
    } catch {
      // The user leaves whatever fails, and the other steps still run.
    }
  }
}
