import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const pageHeaderStyles = ({ space }: Theme) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: space.row, marginBottom: space.xs },
    words: { flex: 1 },
  });
