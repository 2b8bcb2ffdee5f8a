import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const filterPillsStyles = ({ colors, space, radius, size }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
    target: {
      minHeight: size.touch,
      justifyContent: 'center',
      paddingVertical: space.xs,
      borderRadius: radius.lg,
    },
    pill: {
      minWidth: 64,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: radius.lg,
      backgroundColor: colors.tint.grey,
    },
    chosen: { backgroundColor: colors.fill.brand },
  });
