import type { ReactElement, ReactNode } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrowserBack } from '../../../hooks/common/useBrowserBack';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { AppText } from './AppText';
import { KeyboardFrame } from './KeyboardFrame';
import { RoundButton } from './RoundButton';
import { SubmitContext } from './TextField';

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called by Close, the scrim, Escape and Back. */
  onClose: () => void;
  /** For a sheet of rows, which bring their own padding. */
  flush?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** What Enter does in the sheet's one-line fields. */
  onSubmit?: () => void;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  flush,
  footer,
  onSubmit,
  children,
}: SheetProps): ReactElement | null {
  const styles = useThemedStyles(sheetStyles);
  const insets = useSafeAreaInsets();
  useBrowserBack(visible ? onClose : undefined);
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
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={() => onClose()}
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
              <SubmitContext value={onSubmit}>{children}</SubmitContext>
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
