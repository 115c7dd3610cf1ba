import type { ReactElement } from 'react';
import { useSession } from '../../hooks/account/useSession';
import {
  type PendingLink,
  usePendingLink,
} from '../../hooks/directory/usePendingLink';
import { OutboxProvider } from '../../store/outbox';
import { useSessionControl } from '../../store/session';
import { AccountProvider } from '../../store/sessionAccount';
import { AppColumn } from '../components/common/AppColumn';
import { Button } from '../components/common/Button';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { EmptyView, LoadingView } from '../components/common/StateViews';
import { CompanyIntro } from '../components/directory/CompanyIntro';
import OnboardingScreen from '../screens/OnboardingScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { RootStack } from './RootStack';

function SignedIn({ link }: { link: PendingLink }): ReactElement {
  if (useSession().user.phone) return <RootStack />;
  return (
    <AppColumn>
      <OnboardingScreen company={link.company} />
    </AppColumn>
  );
}

/** Chooses between Welcome, Onboarding and the app itself. */
export function SessionGate(): ReactElement | null {
  const { state, restoreAgain } = useSessionControl();
  const link = usePendingLink(
    state.phase === 'signedOut' ||
      (state.phase === 'signedIn' && !state.account.signIn.user.phone)
  );
  switch (state.phase) {
    case 'restoring':
      // Holds what the server's HTML shows, so that the page never goes blank.
      return link.company === undefined ? null : (
        <AppColumn wide>
          <CompanyIntro company={link.company} />
        </AppColumn>
      );
    case 'leaving':
      return (
        <AppColumn>
          <LoadingView label='Signing out…' />
        </AppColumn>
      );
    case 'unreadable':
      return (
        <AppColumn>
          <ScreenFrame scroll>
            <EmptyView
              icon='lock'
              title="Can't read your sign-in"
              hint='Unlock this device, or allow this site to store data, and try again.'
            >
              <Button compact label='Try again' onPress={restoreAgain} />
            </EmptyView>
          </ScreenFrame>
        </AppColumn>
      );
    case 'signedOut':
      return <WelcomeScreen link={link} />;
    case 'signedIn':
      return (
        <AccountProvider key={state.account.accountKey} account={state.account}>
          <OutboxProvider>
            <SignedIn link={link} />
          </OutboxProvider>
        </AccountProvider>
      );
  }
}
