import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const ACTION_WIDTH = 112;

export const swipeRowStyles = ({ space }: Theme) =>
  StyleSheet.create({
    row: { overflow: 'hidden' },
    action: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      width: ACTION_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
    },
  });
