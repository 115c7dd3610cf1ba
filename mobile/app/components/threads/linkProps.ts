import { openURL } from 'expo-linking';
import type { TextProps } from 'react-native';
import { tell } from '../../../utils/confirm';

/** Makes a `Text` open an address. */
export function linkProps(href: string, words: string): TextProps {
  return {
    role: 'link',
    onPress: () =>
      void openURL(href).catch(() =>
        tell({ title: 'This device has no app to open it', message: words })
      ),
  };
}
