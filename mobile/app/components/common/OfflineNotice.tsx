import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { useOnline } from '../../../hooks/common/useOnline';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineNotice(): ReactElement | null {
  const styles = useThemedStyles(offlineStyles);
  if (useOnline()) return null;
  return (
    <View role='status' aria-live='polite' style={styles.strip}>
      <Icon name='plane' size={13} color='warning' />
      <AppText variant='label' color='warning'>
        {"You're offline"}
      </AppText>
    </View>
  );
}

const offlineStyles = themed(({ colors, space }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
    backgroundColor: colors.warningTint,
  },
}));
