import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { FieldScrollerProps } from './field-scroller.types';

const ROOM_FOR_ERROR = 40;

/** Keeps the focused field in view. KeyboardSpace only makes the screen shorter, and scrolls nothing. */
export function FieldScroller({ footerHeight, ...scrolling }: FieldScrollerProps): ReactNode {
  return <KeyboardAwareScrollView {...scrolling} bottomOffset={footerHeight + ROOM_FOR_ERROR} />;
}
