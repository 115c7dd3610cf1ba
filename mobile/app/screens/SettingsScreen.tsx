import { formatUsPhone, PLAN_NAMES, type Role } from '@voicemail/contract';
import { type ReactElement, useState } from 'react';
import { useHeadStartSetting } from '../../hooks/outbox/useHeadStartSetting';
import { useUnreadCounts } from '../../hooks/threads/useUnreadCounts';
import { usePlan } from '../../hooks/plan/usePlan';
import { useSession } from '../../hooks/account/useSession';
import { useStack } from '../../hooks/common/useStack';
import { useUpdateUser } from '../../hooks/account/useUpdateUser';
import { describeFailure } from '../../utils/failures';
import { AccountRows } from '../components/account/AccountRows';
import { NotificationRows } from '../components/account/NotificationRows';
import { OperatorLinks } from '../components/account/OperatorLinks';
import { ProfileSheet } from '../components/account/ProfileSheet';
import { RoleChoice } from '../components/account/RoleChoice';
import { Avatar } from '../components/common/Avatar';
import { Card } from '../components/common/Card';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { Section } from '../components/common/Section';
import { ToggleRow } from '../components/common/ToggleRow';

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

/** The role decides which threads are listed, so the other side's could be missed. */
function OtherSideNotice({ role }: { role: Role }): ReactElement | null {
  const count = useUnreadCounts()[role === 'holder' ? 'caller' : 'holder'];
  if (count === 0) return null;
  const unread =
    count === 1 ? '1 unread conversation' : `${count} unread conversations`;
  return (
    <Notice
      icon='comment'
      message={
        role === 'holder'
          ? `You have ${unread} as a customer. Choose “I'm a customer” to open the list.`
          : `Your business has ${unread}. Choose “I run a business” to open the list.`
      }
    />
  );
}

function HeadStartSection(): ReactElement | null {
  const headStart = useHeadStartSetting();
  if (!headStart) return null;
  return (
    <Section title='Sending'>
      <Card flush>
        <ToggleRow
          icon='cloud-upload'
          label='Upload while recording'
          hint='Sends faster. Until you tap Send the video is encrypted, and the key stays on this device.'
          value={headStart.isOn}
          onChange={headStart.setOn}
        />
      </Card>
    </Section>
  );
}

export default function SettingsScreen(): ReactElement {
  const { displayName, phone, role } = useSession().user;
  const roleChange = useUpdateUser();
  const shownRole = roleChange.isPending ? roleChange.variables.role : role;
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
          role={shownRole}
          onChange={chosen => {
            if (chosen !== shownRole) roleChange.mutate({ role: chosen });
          }}
        />
        <OtherSideNotice role={role} />
        {roleChange.isError && (
          <Notice tone='danger' message={describeFailure(roleChange.error)} />
        )}
      </Section>
      <Section title='Notifications'>
        <NotificationRows />
      </Section>
      <HeadStartSection />
      <Section title='Account'>
        <AccountRows />
      </Section>
      <OperatorLinks />
      {isEditing && <ProfileSheet onClose={() => setEditing(false)} />}
    </ScreenFrame>
  );
}
