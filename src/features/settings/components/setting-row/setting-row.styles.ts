import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const settingRowStyles = ({ colors, space, size, radius }: Theme) =>
  StyleSheet.create({
    row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.row },
    leading: { width: 20, alignItems: 'center' },
    words: { flex: 1, paddingVertical: space.xs },
    track: { width: 46, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.fill.brand },
    thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.text.onFill },
  });
