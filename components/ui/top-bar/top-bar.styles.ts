import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const topBarStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    bar: {
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingLeft: space.md,
      paddingRight: space.row,
      paddingVertical: space.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
      backgroundColor: colors.chrome,
    },
    withBack: { paddingLeft: space.xs },
    words: { flex: 1 },
  });
