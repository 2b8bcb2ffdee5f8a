import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { FieldScrollerProps } from './field-scroller.types';

/** A browser scrolls to the focused field by itself. */
export function FieldScroller({ footerHeight: _footerHeight, ...scrolling }: FieldScrollerProps): ReactNode {
  return <ScrollView {...scrolling} />;
}
