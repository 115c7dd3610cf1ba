import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useOnline } from '../../../hooks/common/useOnline';
import { useStaleData } from '../../../hooks/common/useStaleData';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** Says why a screen may not be current. */
export function ConnectionNotice(): ReactElement | null {
  const styles = useThemedStyles(noticeStyles);
  const isOnline = useOnline();
  const { isStale, refresh } = useStaleData();
  const [isTrying, setTrying] = useState(false);
  if (isOnline && !isStale) return null;
  return (
    <View role='status' aria-live='polite' style={styles.strip}>
      <Icon
        name={isOnline ? 'exclamation-triangle' : 'plane'}
        size={13}
        color='warning'
      />
      <AppText variant='label' color='warning' style={styles.words}>
        {isOnline
          ? 'No answer from the server. This may be out of date.'
          : "You're offline"}
      </AppText>
      {isOnline && (
        <Button
          compact
          variant='secondary'
          label='Try again'
          busy={isTrying}
          onPress={() => {
            setTrying(true);
            void refresh().finally(() => setTrying(false));
          }}
        />
      )}
    </View>
  );
}

const noticeStyles = themed(({ colors, space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.warningTint,
  },
  words: { flexShrink: 1 },
}));
