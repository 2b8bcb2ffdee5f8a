import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const callBarStyles = ({ colors, space, size }: Theme) =>
  StyleSheet.create({
    bar: {
      minHeight: size.touch,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.md,
      backgroundColor: colors.fill.green,
    },
    troubled: { backgroundColor: colors.fill.amber },
    name: { flex: 1 },
    status: { maxWidth: '55%' },
  });
