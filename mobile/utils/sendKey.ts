import type { TextInputKeyPressEvent } from 'react-native';

/** On a phone's keyboard, Return starts a new line. */
export function isSendKey(_event: TextInputKeyPressEvent): boolean {
  return false;
}
