import type { AVPlaybackStatusSuccess } from 'expo-av';
import type { View } from 'react-native';
import type { PlayerKeys } from './mediaElement';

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

const ARROWS: Record<string, 1 | -1> = { ArrowRight: 1, ArrowLeft: -1 };
const TAKES_EVERY_KEY = 'input, textarea, select, [aria-modal=true]';
const TAKES_SPACE =
  'button, [role=button], [role=radio], [role=switch], [role=tab]';

/**
 * Space and the arrows, wherever the focus is, unless they mean something there.
 * A control reached by keyboard keeps Space; one that was only clicked does not.
 */
export function watchPlayerKeys(keys: () => PlayerKeys): () => void {
  let clicked: Node | null = null;
  const noteClick = ({ target }: Event): void => {
    clicked = target as Node;
  };

  function press(event: KeyboardEvent): void {
    const target = event.target as Element;
    if (event.key === 'Tab') clicked = null;
    if (event.altKey || event.ctrlKey || event.metaKey || event.shiftKey)
      return;
    // In full screen the browser's own controls take them.
    if (document.fullscreenElement || target.closest(TAKES_EVERY_KEY)) return;
    const direction = ARROWS[event.key];
    const keepsSpace = target.matches(TAKES_SPACE) && !target.contains(clicked);
    if (direction) keys().step(direction);
    else if (event.key !== ' ' || keepsSpace) return;
    else if (!event.repeat) keys().toggle();
    event.preventDefault();
    event.stopPropagation();
  }

  const watching = new AbortController();
  const options = { capture: true, signal: watching.signal };
  window.addEventListener('pointerdown', noteClick, options);
  window.addEventListener('keydown', press, options);
  return () => watching.abort();
}
