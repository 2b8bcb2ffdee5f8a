import { useState } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, PressableProps } from 'react-native';

import { isSecondTap } from './second-tap';

/** Of all controls together. */
const taps: { count: number; last?: NativeTouchEvent } = { count: 0 };

function isLeftOver(tap: NativeTouchEvent | undefined, countWhenShown: number): boolean {
  const { count, last } = taps;
  Object.assign(taps, { count: count + 1, last: tap });
  return count === countWhenShown && !!tap && !!last && isSecondTap(tap, last);
}

/**
 * A tap often puts another control under the finger: End after Call, Save after Done. That control ignores the
 * second half of a double tap. One that was there before, such as a key, takes both.
 */
export function useMeantPress(onPress: PressableProps['onPress']): (event: GestureResponderEvent) => void {
  const [countWhenShown] = useState(() => taps.count);
  return (event) => {
    if (!isLeftOver(event?.nativeEvent, countWhenShown)) onPress?.(event);
  };
}
