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
    // A point on the rim, which the mark is centred on.
    mark: {
      position: 'absolute',
      left: '86%',
      top: '86%',
      width: 0,
      height: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
