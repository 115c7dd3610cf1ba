import type { SignIn, SignInBody } from '@voicemail/contract';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useReducer,
} from 'react';
import { postSignIn } from '../services/api/publicApi';
import { type Account, openAccount } from '../services/session/account';
import { type Departure, leaveAccount } from '../services/session/leaveAccount';
import { signInStore } from '../services/session/signInStore';
import { sendPendingSignOuts } from '../services/session/signOuts';
import {
  type SessionEvent,
  sessionReducer,
  type SessionState,
} from './sessionState';
import { useProvided } from './useProvided';

export interface SessionControl {
  state: SessionState;
  signIn: (body: SignInBody) => Promise<void>;
  leave: (departure: Departure) => void;
  restoreAgain: () => void;
}

const ControlContext = createContext<SessionControl | null>(null);

export function useSessionControl(): SessionControl {
  return useProvided(ControlContext, 'a SessionProvider');
}

function open(
  signIn: SignIn,
  dispatch: Dispatch<SessionEvent>
): Promise<Account> {
  return openAccount(signIn, account =>
    dispatch({ type: 'departed', account, departure: 'refused' })
  );
}

export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [state, dispatch] = useReducer(sessionReducer, { phase: 'restoring' });

  useEffect(() => {
    if (state.phase === 'restoring') {
      signInStore
        .load()
        .then(saved => saved && open(saved, dispatch))
        .then(
          account => dispatch({ type: 'restored', account }),
          () => dispatch({ type: 'restoreFailed' })
        );
    } else if (state.phase === 'signedIn') {
      const { account } = state;
      return signInStore.onForgotten(account.signIn.user.id, () =>
        dispatch({ type: 'departed', account, departure: 'refused' })
      );
    } else if (state.phase === 'leaving') {
      const { account, departure } = state;
      void leaveAccount(account, departure).then(() =>
        dispatch({ type: 'left', departure })
      );
    }
  }, [state]);

  // Starts anew after each departure, which may have left a sign-out to send.
  const isLeaving = state.phase === 'leaving';
  useEffect(() => (isLeaving ? undefined : sendPendingSignOuts()), [isLeaving]);

  const control = useMemo<SessionControl>(
    () => ({
      state,
      signIn: async body => {
        const signIn = await postSignIn(body);
        await signInStore.save(signIn);
        dispatch({ type: 'signedIn', account: await open(signIn, dispatch) });
      },
      leave: departure => {
        if (state.phase !== 'signedIn') return;
        dispatch({ type: 'departed', account: state.account, departure });
      },
      restoreAgain: () => dispatch({ type: 'restoreAsked' }),
    }),
    [state]
  );
  return <ControlContext value={control}>{children}</ControlContext>;
}
