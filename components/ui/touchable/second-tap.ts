import type { NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 32;

export const isSecondTap = (tap: NativeTouchEvent, first: NativeTouchEvent): boolean =>
  tap.timestamp - first.timestamp < DOUBLE_TAP_MS &&
  Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < DOUBLE_TAP_REACH;
