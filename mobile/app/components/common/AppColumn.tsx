import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';

/** Fills a phone, and is a centered column in anything wider. */
export function AppColumn({ children }: { children: ReactNode }): ReactElement {
  const styles = useThemedStyles(columnStyles);
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const columnStyles = themed(({ colors, size }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.card },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
