import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const countPillStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    pill: {
      minWidth: 20,
      paddingHorizontal: 6,
      paddingVertical: 2,
      borderRadius: radius.pill,
      backgroundColor: colors.fill.brand,
    },
  });
