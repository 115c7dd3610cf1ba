import {
  registerDeviceBody,
  signInBody,
  signInShape,
  updateUserBody,
  userShape,
} from '@voicemail/contract/shapes';
import type { Api, Platform } from '../platform';
import { DAY_MS } from '../platform/dates';
import { actAs, type Acting } from './acting';
import { createIdentityCheck } from './identities';
import { presentUser, requireUser, updateUser } from './profile';
import {
  forgetExpiredSignIns,
  identify,
  registerDevice,
  signIn,
  signOut,
} from './signIns';

interface AccountHooks {
  /** Runs in the transaction that changed the name or the phone. */
  onContactChanged: (acting: Acting) => Promise<void>;
}

export function registerAccounts(
  api: Api,
  platform: Platform,
  hooks: AccountHooks
): void {
  const checkIdentity = createIdentityCheck(platform);
  api.authenticateWith(async token => {
    const found = await identify(platform, token);
    return found && { userId: found.userId, signInId: found.id };
  });
  platform.sweeps.add('expired sign-ins', DAY_MS, () =>
    forgetExpiredSignIns(platform)
  );

  api.post(
    '/auth/google',
    {
      config: { access: 'signIn' },
      schema: {
        summary: 'Trade a Google ID token for a bearer token',
        body: signInBody,
        response: { 200: signInShape },
      },
    },
    async ({ body }) => {
      const { token, user } = await signIn(platform, await checkIdentity(body));
      return { token, user: presentUser(user) };
    }
  );

  api.delete(
    '/auth/session',
    { schema: { summary: 'Sign this device out' } },
    async ({ viewer, bearerToken }, reply) => {
      await actAs(platform, viewer, acting =>
        signOut(acting, bearerToken ?? '')
      );
      return reply.code(204).send();
    }
  );

  api.get(
    '/me',
    { schema: { summary: 'The signed-in user', response: { 200: userShape } } },
    async ({ userId }) => presentUser(await requireUser(platform.db, userId))
  );

  api.put(
    '/me',
    {
      schema: {
        summary: 'Change the name, phone, role or email notices',
        body: updateUserBody,
        response: { 200: userShape },
      },
    },
    async ({ viewer, body }) =>
      actAs(platform, viewer, async acting => {
        const before = await requireUser(acting.tx, acting.userId);
        const user = await updateUser(acting, body);
        if (
          user.displayName !== before.displayName ||
          user.phone !== before.phone
        ) {
          await hooks.onContactChanged(acting);
        }
        return presentUser(user);
      })
  );

  api.post(
    '/devices',
    {
      schema: {
        summary: "Register this device's push token",
        body: registerDeviceBody,
      },
    },
    async ({ viewer, bearerToken, body }, reply) => {
      await actAs(platform, viewer, acting =>
        registerDevice(acting, bearerToken ?? '', body)
      );
      return reply.code(204).send();
    }
  );
}
