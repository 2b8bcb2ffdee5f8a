import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const shellStyles = ({ colors, space, size, radius }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    chrome: { flex: 1, backgroundColor: colors.chrome },
    offline: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      padding: space.xs,
      backgroundColor: colors.fill.amber,
    },
    lineStatus: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    lineWords: { flexShrink: 1 },
    lineNotice: {
      padding: space.sm,
      borderBottomWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.chrome,
    },
    settings: {
      width: size.touch,
      height: size.touch,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
  });
