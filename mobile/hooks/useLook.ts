import { useColorScheme } from 'react-native';
import { DARK_LOOK, LIGHT_LOOK, type Look } from '../styles/look';

export function useLook(): Look {
  return useColorScheme() === 'dark' ? DARK_LOOK : LIGHT_LOOK;
}

/** `sheet` comes from `themed`, in styles/themed.ts. */
export function useThemedStyles<Sheet>(sheet: (look: Look) => Sheet): Sheet {
  return sheet(useLook());
}
