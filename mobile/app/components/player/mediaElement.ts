import type { View } from 'react-native';

/** Phones need nothing here: expo-av reports their pauses and unloads them. */
export function watchMediaElement(
  _frame: View | null,
  _onPause: () => void
): () => void {
  return () => undefined;
}
