import FontAwesome from '@expo/vector-icons/FontAwesome';
import { useSyncExternalStore } from 'react';
import { createSignal } from '../../utils/signal';

const settled = createSignal();
let isSettled = false;

// `loadFont` stops waiting after 6 s, and in Safari doesn't wait at all.
void FontAwesome.loadFont()
  .catch(() => undefined)
  .then(() => document.fonts.load(`1em ${FontAwesome.getFontFamily()}`))
  .catch(() => undefined)
  .then(() => {
    isSettled = true;
    settled.emit();
  });

/** False while the font is on its way, when a browser would draw empty boxes. */
export function useIconFont(): boolean {
  return useSyncExternalStore(settled.subscribe, () => isSettled);
}
