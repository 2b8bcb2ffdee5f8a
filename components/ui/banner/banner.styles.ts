import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const bannerStyles = ({ space, radius, size }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingHorizontal: space.row,
      borderRadius: radius.md,
    },
    message: { flex: 1, paddingVertical: space.row },
    action: {
      minHeight: size.touch,
      minWidth: size.touch,
      maxWidth: '40%',
      justifyContent: 'center',
      paddingHorizontal: space.xs,
    },
    actionLabel: { textDecorationLine: 'underline' },
  });
