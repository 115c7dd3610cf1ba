import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useThemedStyles } from '../../../hooks/common/useLook';
import { companyPageStyles } from '../../../styles/CompanyPageScreenStyles';
import { useIsWide } from '../common/AppColumn';

interface CompanyColumnsProps extends Pick<ScrollViewProps, 'onScroll'> {
  bar: ReactNode;
  /** Who the company is: above the rest on a phone, and beside it in a wide window. */
  aside: ReactNode;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

export function CompanyColumns({
  bar,
  aside,
  children,
  ...scroller
}: CompanyColumnsProps): ReactElement {
  const styles = useThemedStyles(companyPageStyles);
  const isWide = useIsWide();
  return (
    <View style={[styles.grow, styles.centered]}>
      {bar}
      <View style={styles.columns}>
        {isWide && (
          <ScrollView
            style={styles.aside}
            contentContainerStyle={styles.content}
          >
            {aside}
          </ScrollView>
        )}
        <ScrollView
          {...scroller}
          style={styles.grow}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps='handled'
          scrollEventThrottle={32}
        >
          {!isWide && aside}
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
