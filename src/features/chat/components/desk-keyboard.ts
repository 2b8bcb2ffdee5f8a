import type { TextInputKeyPressEvent } from 'react-native';

export const hasDeskKeyboard = (): boolean => false;

/** On a phone the return key starts a new line. */
export const isSendKey = (_event: TextInputKeyPressEvent): boolean => false;
