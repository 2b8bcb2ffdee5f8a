import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const setupStyles = ({ colors, space }: Theme) =>
  StyleSheet.create({
    divider: { flexDirection: 'row', alignItems: 'center', gap: space.row },
    rule: { flex: 1, height: 1, backgroundColor: colors.outline, opacity: 0.4 },
  });
