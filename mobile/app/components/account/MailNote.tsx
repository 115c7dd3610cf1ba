import type { ReactElement } from 'react';
import { useNoticeAddress } from '../../../hooks/account/useNoticeAddress';
import { AppText } from '../common/AppText';

/** Says that email notices are on, and to which address. */
export function MailNote(): ReactElement | null {
  const address = useNoticeAddress();
  if (!address) return null;
  return (
    <AppText variant='detail' color='secondary'>
      {`We'll email ${address} when you have an unread message. The people you write to never see this address.`}
    </AppText>
  );
}
