import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { DARK_LOOK, LIGHT_LOOK, type Look } from '../../styles/look';
import { createSignal } from '../../utils/signal';

// One listener serves the whole app. The web's `useColorScheme` subscribes anew
// on each render of each component, and can miss a change while it does.
const changes = createSignal();
let scheme = Appearance.getColorScheme();
Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme;
  changes.emit();
});

const currentLook = (): Look => (scheme === 'dark' ? DARK_LOOK : LIGHT_LOOK);

export function useLook(): Look {
  return useSyncExternalStore(changes.subscribe, currentLook);
}

/** `sheet` comes from `themed`, in styles/themed.ts. */
export function useThemedStyles<Sheet>(sheet: (look: Look) => Sheet): Sheet {
  return sheet(useLook());
}
