import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { KeyboardFrame } from './KeyboardFrame';
import { RoundButton } from './RoundButton';

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called by Close, the scrim, Escape and Android's back button. */
  onClose: () => void;
  /** For a sheet of rows, which bring their own padding. */
  flush?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  flush,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const styles = useThemedStyles(sheetStyles);
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      // On the web, a modal has no role and traps no focus while it animates.
      animationType={Platform.select({ web: 'none', default: 'fade' })}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardFrame bottomInset={insets.bottom} style={styles.scrim}>
        <View style={[styles.stage, { paddingTop: insets.top }]}>
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onClose()}
          />
          <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
            <View style={styles.header}>
              <AppText variant='heading' level={2} style={styles.title}>
                {title}
              </AppText>
              <RoundButton icon='times' label='Close' onPress={onClose} />
            </View>
            <ScrollView
              // Other content in the same sheet starts at its top.
              key={title}
              keyboardShouldPersistTaps='handled'
              contentContainerStyle={flush ? styles.rows : styles.content}
            >
              {children}
            </ScrollView>
            {!!footer && <View style={styles.footer}>{footer}</View>}
          </View>
        </View>
      </KeyboardFrame>
    </Modal>
  );
}

const sheetStyles = themed(({ colors, radius, size, space }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    maxHeight: '90%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.page,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  rows: { paddingBottom: space.sm },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
}));
