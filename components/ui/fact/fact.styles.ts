import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const factStyles = ({ space }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
    words: { flex: 1 },
  });
