import type { ReactElement } from 'react';
import { useMailbox } from '../../hooks/company/useMailbox';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { PendingView } from '../components/common/StateViews';
import { NextStepView } from '../components/company/NextStepView';
import { GreetingManager } from '../components/greetings/GreetingManager';

export default function GreetingsScreen(): ReactElement {
  const { company, subscription, greetings, awaited } = useMailbox();
  if (!awaited && company && subscription) {
    return <GreetingManager {...{ company, subscription, greetings }} />;
  }
  return (
    <ScreenFrame scroll title='Greetings'>
      {awaited ? <PendingView query={awaited} /> : <NextStepView />}
    </ScreenFrame>
  );
}
