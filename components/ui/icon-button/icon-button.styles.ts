import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const iconButtonStyles = ({ size, radius }: Theme) =>
  StyleSheet.create({
    button: {
      width: size.touch,
      height: size.touch,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.sm,
    },
    round: { borderRadius: radius.pill },
  });
