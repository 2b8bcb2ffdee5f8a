import type { TextInputKeyPressEvent } from 'react-native';

/** Safari ends a composition before it reports the Enter that did so, under this code. */
const COMPOSING = 229;

export const hasDeskKeyboard = (): boolean => !matchMedia('(pointer: coarse)').matches;

/** Enter sends, unless Shift is held or it confirms a composed word. A touch keyboard keeps its new line. */
export function isSendKey(event: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
  return key === 'Enter' && !shiftKey && !isComposing && keyCode !== COMPOSING && hasDeskKeyboard();
}
