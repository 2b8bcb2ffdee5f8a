import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const pageStyles = ({ colors, space, size }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    column: { width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.md },
    content: { flexGrow: 1, gap: space.fields },
    footer: { borderTopWidth: 1, borderTopColor: colors.divider },
    footerContent: { gap: space.sm, paddingVertical: space.row },
  });
