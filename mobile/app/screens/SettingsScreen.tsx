import { formatUsPhone, PLAN_NAMES } from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import { usePlan } from '../../hooks/plan/usePlan';
import { useSession } from '../../hooks/account/useSession';
import { useStack } from '../../hooks/common/useStack';
import { useUpdateUser } from '../../hooks/account/useUpdateUser';
import { describeFailure } from '../../utils/failures';
import { AccountRows } from '../components/account/AccountRows';
import { NotificationRows } from '../components/account/NotificationRows';
import { ProfileSheet } from '../components/account/ProfileSheet';
import { RoleChoice } from '../components/account/RoleChoice';
import { Avatar } from '../components/common/Avatar';
import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { Section } from '../components/common/Section';

function PlanRow(): ReactElement {
  const stack = useStack();
  const { data: subscription } = usePlan();
  return (
    <ListRow
      chevron
      icon='credit-card'
      title='Plan'
      subtitle={subscription ? PLAN_NAMES[subscription.plan] : undefined}
      onPress={() => stack.navigate('Plan')}
    />
  );
}

export default function SettingsScreen(): ReactElement {
  const { displayName, phone, role } = useSession().user;
  const roleChange = useUpdateUser();
  const [isEditing, setEditing] = useState(false);
  const shownPhone = formatUsPhone(phone ?? '');
  return (
    <ScreenFrame scroll title='Settings'>
      <Card flush>
        <ListRow
          chevron
          divider={role === 'holder'}
          leading={<Avatar name={displayName} size={48} />}
          title={displayName}
          subtitle={shownPhone}
          accessibilityLabel={`${displayName}, ${shownPhone}. Edit name and phone`}
          onPress={() => setEditing(true)}
        />
        {role === 'holder' && <PlanRow />}
      </Card>
      <Section title='How you use the app'>
        <RoleChoice
          role={roleChange.isPending ? roleChange.variables.role : role}
          onChange={chosen => roleChange.mutate({ role: chosen })}
        />
        {roleChange.isError && (
          <Notice tone='danger' message={describeFailure(roleChange.error)} />
        )}
      </Section>
      <Section title='Notifications'>
        <NotificationRows />
      </Section>
      <Section title='Account'>
        <AccountRows />
      </Section>
      {isEditing && <ProfileSheet onClose={() => setEditing(false)} />}
    </ScreenFrame>
  );
}
