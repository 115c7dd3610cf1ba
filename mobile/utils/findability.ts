import {
  type Company,
  isPlanRunning,
  type Subscription,
} from '@voicemail/contract';

/** Whether the company is in the directory, and if not, the first reason why. */
export function describeFindability(
  company: Pick<Company, 'listed'>,
  subscription: Pick<Subscription, 'status'> | null,
  greetingCount: number
): { isFindable: boolean; line: string } {
  const hiddenBecause = (
    line: string
  ): { isFindable: false; line: string } => ({
    isFindable: false,
    line,
  });
  if (!subscription) {
    return hiddenBecause("Customers can't find you yet: you have no plan.");
  }
  if (!isPlanRunning(subscription.status)) {
    return hiddenBecause("Customers can't find you: your plan has ended.");
  }
  if (!company.listed) {
    return hiddenBecause(
      'Only your link leads to you: your directory listing is off.'
    );
  }
  if (greetingCount === 0) {
    return hiddenBecause(
      'Only your link leads to you: you have no greeting yet.'
    );
  }
  return {
    isFindable: true,
    line: 'Customers can find you in the directory and by your link.',
  };
}
