import {
  dialString,
  formatUsPhone,
  threadPath,
  type Thread,
} from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHandoff } from '../../../hooks/common/useHandoff';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useCompanyPage } from '../../../hooks/company/useCompanyPage';
import { useShareLinks } from '../../../hooks/company/useShareLinks';
import { themed } from '../../../styles/themed';
import { Button } from '../common/Button';

function CallButton({ phone }: { phone: string }): ReactElement {
  const styles = useThemedStyles(barStyles);
  const { dial } = useHandoff();
  const number = formatUsPhone(phone);
  return (
    <Button
      compact
      variant='plain'
      icon='phone'
      label={number}
      accessibilityLabel={`Call ${number}`}
      onPress={() => dial(phone)}
      style={styles.action}
    />
  );
}

/** The business's number, for as long as it takes calls. */
export function BusinessContactBar({
  slug,
}: {
  slug: string;
}): ReactElement | null {
  const styles = useThemedStyles(barStyles);
  const page = useCompanyPage(slug).data;
  if (!page?.accepting || !page.contactPhone) return null;
  return (
    <View style={styles.bar}>
      <CallButton
        phone={dialString(page.contactPhone, page.contactPhoneExtension)}
      />
    </View>
  );
}

/** The holder's other ways to the customer. No plan limits them. */
export function CustomerContactBar({
  thread,
}: {
  thread: Thread;
}): ReactElement | null {
  const styles = useThemedStyles(barStyles);
  const { sms } = useHandoff();
  const { publicLink } = useShareLinks();
  const { phone } = thread.caller;
  if (!phone) return null;

  const link = publicLink(threadPath(thread.id));
  const body = `This is ${thread.company.name}, about your video. Our conversation is here: ${link}`;
  return (
    <View style={styles.bar}>
      <CallButton phone={phone} />
      <Button
        compact
        variant='plain'
        icon='comment'
        label='Text customer'
        onPress={() => sms(phone, body)}
        style={styles.action}
      />
    </View>
  );
}

const barStyles = themed(({ colors, space }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  action: { flexGrow: 1, paddingHorizontal: space.sm },
}));
