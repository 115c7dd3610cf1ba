import type { AVPlaybackStatusSuccess } from 'expo-av';
import type { View } from 'react-native';

/** Phones need nothing here: expo-av reports their pauses and unloads them. */
export function watchMediaElement(
  _frame: View | null,
  _onPause: () => void
): () => void {
  return () => undefined;
}

/**
 * `shouldPlay` stays set through a call, unplugged headphones and a pause in
 * iOS's full screen.
 */
export function isRunning(status: AVPlaybackStatusSuccess): boolean {
  return status.shouldPlay && (status.isPlaying || status.isBuffering);
}

export interface PlayerKeys {
  toggle(): void;
  step(direction: 1 | -1): void;
}

/** Only the web has keys to watch. */
export function watchPlayerKeys(_keys: () => PlayerKeys): () => void {
  return () => undefined;
}
