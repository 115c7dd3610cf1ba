import { useMutation } from '@tanstack/react-query';
import type { SignInBody } from '@voicemail/contract';
import { useEffect } from 'react';
import { TEST_BUSINESS, TEST_CUSTOMER } from '../../constants/testAccounts';
import {
  type EmbeddedBrowser,
  findEmbeddedBrowser,
} from '../../services/links/embeddedBrowser';
import {
  googleClientId,
  isBackFromGoogle,
  resumeGoogleSignIn,
  startGoogleSignIn,
} from '../../services/session/google';
import type { Departure } from '../../services/session/leaveAccount';
import { useSessionControl } from '../../store/session';
import { useServerInfo } from '../common/useServerInfo';

export type { EmbeddedBrowser };
export type SignInChoice = 'google' | 'customer' | 'business';

interface Attempt {
  choice: SignInChoice;
  getBody: () => Promise<SignInBody | null>;
}

export interface SignInOptions {
  server: ReturnType<typeof useServerInfo>;
  /** How the last sign-in on this screen ended, if one did. */
  departure?: Departure;
  embeddedBrowser: EmbeddedBrowser | null;
  /** Null when this build has no Google client id. */
  withGoogle: (() => void) | null;
  asTestUser: (choice: 'customer' | 'business', pairingCode: string) => void;
  busyChoice?: SignInChoice;
  error: unknown;
}

export function useSignIn(): SignInOptions {
  const { state, signIn } = useSessionControl();
  const server = useServerInfo();
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: async ({ getBody }: Attempt) => {
      const body = await getBody();
      if (body) await signIn(body);
    },
  });

  useEffect(() => {
    if (isBackFromGoogle())
      mutate({ choice: 'google', getBody: resumeGoogleSignIn });
  }, [mutate]);

  const clientId = server.data && googleClientId(server.data);
  return {
    server,
    departure: state.phase === 'signedOut' ? state.departure : undefined,
    embeddedBrowser: findEmbeddedBrowser(),
    withGoogle: clientId
      ? () =>
          mutate({
            choice: 'google',
            getBody: () => startGoogleSignIn(clientId),
          })
      : null,
    asTestUser: (choice, pairingCode) => {
      const { idToken } = choice === 'customer' ? TEST_CUSTOMER : TEST_BUSINESS;
      const body = { idToken, pairingCode: pairingCode.trim() || undefined };
      mutate({ choice, getBody: async () => body });
    },
    busyChoice: isPending ? variables.choice : undefined,
    error,
  };
}
