import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, withTiming, type SharedValue } from 'react-native-reanimated';

import { ACTION_WIDTH } from './swipe-row.styles';

const STARTS_AT = -10;
/** A flick counts as if the finger had gone on for this long. */
const FLICK_SECONDS = 0.05;

interface Swipe {
  gesture: PanGesture;
  swiping: { current: boolean };
  setAction(run: () => void): void;
}

/** Made once for a row, which a list then reuses for one item after another. */
export function createSwipe(offset: SharedValue<number>, onStart: () => void): Swipe {
  const swiping = { current: false };
  // The worklet plugin copies the variables that these callbacks use, so a `let` would never change for them.
  const action: { run?(): void } = {};

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(STARTS_AT)
    .onStart(() => {
      swiping.current = true;
      onStart();
    })
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, -ACTION_WIDTH, 0)))
    .onEnd(({ translationX, velocityX }, released) => {
      const runs = released && translationX + FLICK_SECONDS * velocityX < -ACTION_WIDTH / 2;
      // The action may remove the item, and the next one must not slide in.
      offset.set(runs ? 0 : withTiming(0));
      // A browser's click comes just after the release.
      setTimeout(() => (swiping.current = false));
      if (runs) action.run?.();
    });
  return { gesture, swiping, setAction: (run) => void (action.run = run) };
}
