import type { AVPlaybackStatusSuccess } from 'expo-av';
import type { View } from 'react-native';

/**
 * Covers two gaps in expo-av's web version. It reports a pause by the
 * browser's own controls as it does buffering. And it never unloads, so a
 * removed element would keep one of the browser's few connections.
 */
export function watchMediaElement(
  frame: View | null,
  onPause: () => void
): () => void {
  const element = (frame as HTMLElement | null)?.querySelector('video');
  const notePause = (): void => {
    if (!element?.error) onPause();
  };
  element?.addEventListener('pause', notePause);
  return () => {
    element?.removeEventListener('pause', notePause);
    if (element && !element.isConnected) {
      element.removeAttribute('src');
      element.load();
    }
  };
}

/** `isBuffering` is never set here, so a wait would pass for a pause. */
export function isRunning(status: AVPlaybackStatusSuccess): boolean {
  return status.shouldPlay;
}
