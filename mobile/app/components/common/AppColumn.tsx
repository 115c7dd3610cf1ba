import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';

const WIDE_WINDOW = 900;

/** Whether the window has room for two things side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW;
}

interface AppColumnProps {
  /** Takes all of a wide window, for a screen that lays itself out in one. */
  wide?: boolean;
  children: ReactNode;
}

/** Fills a phone, and is a centered column in anything wider. */
export function AppColumn({ wide, children }: AppColumnProps): ReactElement {
  const styles = useThemedStyles(columnStyles);
  const isFull = useIsWide() && wide;
  return (
    <View style={styles.window}>
      <View style={[styles.page, !isFull && styles.column]}>{children}</View>
    </View>
  );
}

const columnStyles = themed(({ colors, size }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.card },
  page: { flex: 1, width: '100%', backgroundColor: colors.page },
  column: { maxWidth: size.column, boxShadow: `0 0 0 1px ${colors.border}` },
}));
