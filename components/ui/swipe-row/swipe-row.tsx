import { useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { AppText } from '../app-text/app-text';
import { Icon } from '../icon/icon';
import { swipeRowStyles } from './swipe-row.styles';
import type { SwipeRowProps } from './swipe-row.types';
import { createSwipe } from './swipe.gesture';
import { SwipingContext } from './swiping.context';

/** The library's Swipeable has two gestures and six animated views, too many to redraw on each key of a search. */
export function SwipeRow({ action, children }: SwipeRowProps): ReactNode {
  const styles = useStyles(swipeRowStyles);
  const backgroundColor = useTheme().colors.fill[action.fill];
  const [wasPulled, setWasPulled] = useState(false);
  const offset = useSharedValue(0);
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const [swipe] = useState(() => createSwipe(offset, () => setWasPulled(true)));
  useLayoutEffect(() => swipe.setAction(action.run));

  return (
    <View style={styles.row}>
      {wasPulled && (
        <View aria-hidden style={[styles.action, { backgroundColor }]}>
          <Icon name={action.icon} tone="onFill" />
          <AppText variant="tag" tone="onFill">
            {action.label}
          </AppText>
        </View>
      )}
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={pulled}>
          <SwipingContext value={swipe.swiping}>{children}</SwipingContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
