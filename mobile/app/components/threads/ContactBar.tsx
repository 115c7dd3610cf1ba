import { formatUsPhone, threadPath, type Thread } from '@voicemail/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHandoff } from '../../../hooks/common/useHandoff';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useShareLinks } from '../../../hooks/company/useShareLinks';
import { themed } from '../../../styles/themed';
import { Button } from '../common/Button';

/** The holder's other ways to the customer. No plan limits them. */
export function ContactBar({
  thread,
}: {
  thread: Thread;
}): ReactElement | null {
  const styles = useThemedStyles(barStyles);
  const { dial, sms } = useHandoff();
  const { publicLink } = useShareLinks();
  const { phone } = thread.caller;
  if (!phone) return null;

  const number = formatUsPhone(phone);
  const link = publicLink(threadPath(thread.id));
  const body = `This is ${thread.company.name}, about your video. Our conversation is here: ${link}`;
  return (
    <View style={styles.bar}>
      <Button
        compact
        variant='plain'
        icon='phone'
        label={number}
        accessibilityLabel={`Call ${number}`}
        onPress={() => dial(phone)}
        style={styles.action}
      />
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
