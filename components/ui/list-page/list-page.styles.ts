import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const listPageStyles = ({ colors, space, size }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
    pane: { flex: 1 },
    listBesideDetail: { maxWidth: size.listPane, borderRightWidth: 1, borderRightColor: colors.divider },
    top: { gap: space.sm, padding: space.md, paddingBottom: space.xs },
  });
