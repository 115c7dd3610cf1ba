import { StyleSheet } from 'react-native';
import { DARK_LOOK, LIGHT_LOOK, type Look } from './look';

/** Builds a style sheet once for each scheme. Read it with `useThemedStyles`. */
export function themed<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (look: Look) => Sheet & StyleSheet.NamedStyles<Sheet>
): (look: Look) => Sheet {
  const light = StyleSheet.create(describe(LIGHT_LOOK));
  const dark = StyleSheet.create(describe(DARK_LOOK));
  return look => (look.isDark ? dark : light);
}
