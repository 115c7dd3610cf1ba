import type { BrowserContext } from '@playwright/test';
import type { Account } from '../../testing/scenarios';

/** Stores a sign-in as Welcome would, once: a sign-out stays signed out. */
export async function seedSignIn(
  context: BrowserContext,
  { url, token, user }: Account
): Promise<void> {
  await context.addInitScript(
    ({ origin, signIn }) => {
      if (location.origin !== origin || localStorage.getItem('seeded')) return;
      localStorage.setItem('seeded', 'true');
      localStorage.setItem('signIn.latestUser', signIn.user.id);
      localStorage.setItem(`signIn/${signIn.user.id}`, JSON.stringify(signIn));
    },
    { origin: new URL(url).origin, signIn: { token, user } }
  );
}
