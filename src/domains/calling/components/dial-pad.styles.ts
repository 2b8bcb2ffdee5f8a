import { StyleSheet } from 'react-native';

import { FONTS, type Theme } from '@/constants/theme';

const heightOf = (rows: number) => ({ flexBasis: rows * 52, maxHeight: rows * 86 });

export const dialPadStyles = ({ colors, radius, mode }: Theme) =>
  StyleSheet.create({
    // The keys take spare height before anything beside them does, and shrink on a small phone.
    pad: {
      flexGrow: 100,
      ...heightOf(5),
      width: '100%',
      maxWidth: 300,
      alignSelf: 'center',
    },
    keysAlone: heightOf(4),
    row: { flex: 1, flexDirection: 'row' },
    cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 2 },
    key: {
      flex: 1,
      maxHeight: 72,
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    digitKey: { backgroundColor: mode === 'dark' ? colors.card : colors.tint.grey },
    digit: { fontFamily: FONTS.medium, fontSize: 28, lineHeight: 30 },
    // Inter draws the star small and high.
    star: { fontSize: 40, lineHeight: 44, paddingTop: 14 },
    letters: { fontSize: 10, lineHeight: 12, minHeight: 12, letterSpacing: 1 },
  });
