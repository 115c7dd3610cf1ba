import type { ReactElement } from 'react';
import { useSession } from '../../hooks/account/useSession';
import { OutboxProvider } from '../../store/outbox';
import { useSessionControl } from '../../store/session';
import { AccountProvider } from '../../store/sessionAccount';
import { Button } from '../components/common/Button';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { EmptyView, LoadingView } from '../components/common/StateViews';
import OnboardingScreen from '../screens/OnboardingScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { RootStack } from './RootStack';

function SignedIn(): ReactElement {
  return useSession().user.phone ? <RootStack /> : <OnboardingScreen />;
}

/** Chooses between Welcome, Onboarding and the app itself. */
export function SessionGate(): ReactElement | null {
  const { state, restoreAgain } = useSessionControl();
  switch (state.phase) {
    case 'restoring':
      return null;
    case 'leaving':
      return <LoadingView label='Signing out…' />;
    case 'unreadable':
      return (
        <ScreenFrame scroll>
          <EmptyView
            icon='lock'
            title="Can't read your sign-in"
            hint='Unlock this device, or allow this site to store data, and try again.'
          >
            <Button compact label='Try again' onPress={restoreAgain} />
          </EmptyView>
        </ScreenFrame>
      );
    case 'signedOut':
      return <WelcomeScreen />;
    case 'signedIn':
      return (
        <AccountProvider key={state.account.accountKey} account={state.account}>
          <OutboxProvider>
            <SignedIn />
          </OutboxProvider>
        </AccountProvider>
      );
  }
}
