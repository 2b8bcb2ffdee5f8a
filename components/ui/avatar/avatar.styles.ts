import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const avatarStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.fill.brand,
    },
    mark: { position: 'absolute', right: -2, bottom: -2 },
  });
