import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const toastStyles = ({ space, size }: Theme) =>
  StyleSheet.create({
    // At the top, where neither the keyboard nor a call's End button is.
    layer: {
      position: 'absolute',
      left: 0,
      right: 0,
      padding: space.sm,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: { width: '100%', maxWidth: size.panel },
    passive: { pointerEvents: 'none' },
  });
