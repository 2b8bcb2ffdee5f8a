import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const listRowStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: space.xs,
      backgroundColor: colors.page,
    },
    current: { backgroundColor: colors.chrome },
    target: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.row, padding: space.row },
    words: { flex: 1, gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    grow: { flex: 1 },
  });
