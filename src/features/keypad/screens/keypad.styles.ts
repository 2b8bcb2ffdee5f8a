import { StyleSheet } from 'react-native';

import { FONTS, type Theme } from '@/constants/theme';

export const keypadStyles = ({ colors, space, size, radius, type }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    column: { flexGrow: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
    sideBySide: { flexGrow: 1, flexDirection: 'row' },
    display: { flexGrow: 3 },
    displayBeside: { flex: 1, justifyContent: 'center' },
    padBeside: { flex: 1, paddingVertical: space.sm },
    readout: { alignItems: 'center', paddingHorizontal: space.md, paddingBottom: space.sm },
    bottom: { flexGrow: 1, minHeight: 2 },
    number: {
      width: '100%',
      minHeight: size.touch,
      padding: 0,
      fontFamily: FONTS.semibold,
      fontSize: type.display.fontSize,
      fontVariant: ['tabular-nums'],
      textAlign: 'center',
      color: colors.text.plain,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    longNumber: { fontSize: type.heading.fontSize },
    noNumber: { fontFamily: FONTS.regular, fontSize: type.title.fontSize },
    destination: { minHeight: type.label.lineHeight, marginBottom: space.sm },
    strip: { flexGrow: 1, flexShrink: 0, minHeight: size.touch + space.xs },
    chips: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.md,
    },
    chip: {
      minHeight: size.touch,
      maxWidth: 260,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingLeft: space.xs,
      paddingRight: space.md,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    chipWords: { flexShrink: 1 },
  });
