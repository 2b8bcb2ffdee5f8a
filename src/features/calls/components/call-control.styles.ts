import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const callControlStyles = ({ colors, space, radius }: Theme) =>
  StyleSheet.create({
    control: { width: '33%', alignItems: 'center', gap: space.xs },
    circle: {
      width: 64,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.card,
    },
    on: { backgroundColor: colors.text.plain },
    green: { backgroundColor: colors.fill.green },
    // The handset, laid down.
    red: { backgroundColor: colors.fill.red, transform: [{ rotate: '135deg' }] },
  });
