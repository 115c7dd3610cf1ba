import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { themed } from '../../../styles/themed';
import { ConnectionNotice } from './ConnectionNotice';
import { KeyboardFrame } from './KeyboardFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SubmitContext } from './TextField';

/** App-wide notices, which every screen shows under its header. */
export const ScreenNotices = createContext<ReactNode>(null);

/** True in the tabs, whose bar already keeps clear of the home bar. */
export const AboveTabBar = createContext(false);

interface ScreenFrameProps extends Partial<ScreenHeaderProps> {
  /** Scrolls the content, with a gutter around it and a gap between its parts. */
  scroll?: boolean;
  /** Leaves the gutter and gap out of scrolling content. */
  flush?: boolean;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** What Enter does in the screen's one-line fields. */
  onSubmit?: () => void;
  children?: ReactNode;
}

/** Safe areas, header, connection notice and keyboard avoidance for any screen. */
export function ScreenFrame({
  title,
  scroll,
  flush,
  footer,
  onSubmit,
  children,
  ...header
}: ScreenFrameProps): ReactElement {
  const styles = useThemedStyles(frameStyles);
  const notices = useContext(ScreenNotices);
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(AboveTabBar);
  const bottomInset = isInTabs ? 0 : insets.bottom;
  return (
    <KeyboardFrame bottomInset={bottomInset} style={styles.page}>
      <View
        role='main'
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: bottomInset,
          },
        ]}
      >
        {title !== undefined && <ScreenHeader title={title} {...header} />}
        <ConnectionNotice />
        {notices}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={[styles.scrolled, !flush && styles.gutter]}
          >
            <SubmitContext value={onSubmit}>{children}</SubmitContext>
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardFrame>
  );
}

const frameStyles = themed(({ colors, space }) => ({
  page: { backgroundColor: colors.page },
  fill: { flex: 1 },
  scrolled: { flexGrow: 1 },
  gutter: { padding: space.lg, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
