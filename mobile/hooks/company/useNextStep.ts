import { isPlanRunning } from '@voicemail/contract';
import { useMailbox } from './useMailbox';
import { useShareLinks } from './useShareLinks';
import { useStack } from '../common/useStack';

export const SETUP_STEPS = ['company', 'plan', 'greeting', 'share'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export interface NextStep {
  step: SetupStep;
  /** Goes to the step's screen, or shares the link. */
  go: () => void;
}

/** The first thing that stands between a holder and their first customer. */
export function useNextStep(): NextStep | null {
  const navigation = useStack();
  const { shareCompany } = useShareLinks();
  const { company, subscription, greetings, awaited } = useMailbox();
  const openTab = (screen: 'Company' | 'Greetings') => () =>
    navigation.popTo('Home', { screen });

  if (awaited) return null;
  if (!company) return { step: 'company', go: openTab('Company') };
  if (!isPlanRunning(subscription?.status)) {
    return { step: 'plan', go: () => navigation.navigate('Plan') };
  }
  if (greetings.length === 0) {
    return { step: 'greeting', go: openTab('Greetings') };
  }
  return { step: 'share', go: () => void shareCompany(company) };
}
