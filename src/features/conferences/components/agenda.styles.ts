import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const agendaStyles = ({ colors, space, radius }: Theme) =>
  StyleSheet.create({
    list: { paddingHorizontal: space.md, paddingBottom: space.md },
    day: { paddingVertical: space.sm },
    card: { gap: 0, padding: 0, marginBottom: space.sm },
    current: { borderColor: colors.text.brand },
    target: { flexDirection: 'row', gap: space.row, padding: space.row },
    stripe: { width: space.xs, borderRadius: radius.xs, backgroundColor: colors.text.brand },
    openStripe: { backgroundColor: colors.dot.green },
    overStripe: { backgroundColor: colors.outline },
    words: { flex: 1, gap: 2 },
    hours: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: space.sm,
    },
    struck: { textDecorationLine: 'line-through' },
    join: { margin: space.row, marginTop: 0 },
  });
