import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const buttonStyles = ({ space, radius }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.sm,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    label: { flexShrink: 1 },
  });
