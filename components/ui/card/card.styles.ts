import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const cardStyles = ({ colors, space, radius }: Theme) =>
  StyleSheet.create({
    card: {
      gap: space.row,
      padding: space.md,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
  });
