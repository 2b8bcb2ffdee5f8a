import { StyleSheet } from 'react-native';
import type { CSSAnimationProperties } from 'react-native-reanimated';

import type { Theme } from '@/constants/theme';

/** Keyframes need no script for each frame, which in a browser would hold up the microphone after Answer. */
export const pulse: CSSAnimationProperties = {
  animationName: { from: { opacity: 0.5 }, to: { opacity: 0, transform: [{ scale: 1.3 }] } },
  animationDuration: '1.5s',
  animationIterationCount: 'infinite',
};

export const callPartyStyles = ({ colors, space, radius }: Theme) =>
  StyleSheet.create({
    party: { flexGrow: 1, alignItems: 'center', gap: space.xs },
    roomy: { paddingTop: space.xxl },
    avatar: { marginVertical: space.sm },
    ring: { ...StyleSheet.absoluteFill, borderRadius: radius.pill, backgroundColor: colors.text.brand },
  });
