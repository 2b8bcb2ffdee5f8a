import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';

import { AppText } from '../app-text/app-text';
import { Icon } from '../icon/icon';
import { swipeRowStyles } from './swipe-row.styles';
import type { SwipeRowProps } from './swipe-row.types';
import { SwipingContext } from './swiping.context';

export function SwipeRow({ action, children }: SwipeRowProps): ReactNode {
  const styles = useStyles(swipeRowStyles);
  const backgroundColor = useTheme().colors.fill[action.fill];
  const row = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);
  // A row that was dragged all the way opens on release, just before the browser's click.
  const endSwipe = (): void => void setTimeout(() => (swiping.current = false));

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={endSwipe}
      onSwipeableOpen={() => {
        // Lists reuse their rows, so none may stay open.
        row.current?.reset();
        endSwipe();
        action.run();
      }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor }]}>
          <Icon name={action.icon} tone="onFill" />
          <AppText variant="tag" tone="onFill">
            {action.label}
          </AppText>
        </View>
      )}
    >
      <SwipingContext value={swiping}>{children}</SwipingContext>
    </Swipeable>
  );
}
