import type { TextInputKeyPressEvent } from 'react-native';

/** Enter without Shift, on a computer. A touch keyboard has no other new line. */
export function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } =
    nativeEvent as unknown as KeyboardEvent;
  return (
    key === 'Enter' &&
    !shiftKey &&
    !isComposing &&
    matchMedia('(pointer: fine)').matches
  );
}
