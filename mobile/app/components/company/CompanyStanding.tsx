import {
  type Company,
  PLAN_NAMES,
  type Subscription,
} from '@voicemail/contract';
import type { ReactElement } from 'react';
import { useStack } from '../../../hooks/common/useStack';
import { describeFindability } from '../../../utils/findability';
import { describeComingChange, STATUS_NAMES } from '../../../utils/planWords';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';

interface CompanyStandingProps {
  company: Company;
  subscription: Subscription | null;
  greetingCount: number;
}

export function CompanyStanding({
  company,
  subscription,
  greetingCount,
}: CompanyStandingProps): ReactElement {
  const navigation = useStack();
  const { isFindable, line } = describeFindability(
    company,
    subscription,
    greetingCount
  );
  return (
    <>
      <Notice tone={isFindable ? 'success' : 'warning'} message={line} />
      <Card flush>
        <ListRow
          chevron
          icon='credit-card'
          title='Plan'
          subtitle={
            subscription
              ? `${PLAN_NAMES[subscription.plan]} · ${describeComingChange(subscription) ?? STATUS_NAMES[subscription.status]}`
              : 'Choose one to open your mailbox'
          }
          onPress={() => navigation.navigate('Plan')}
        />
      </Card>
    </>
  );
}
