import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const textBoxStyles = ({ colors, space, radius, size, type }: Theme) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      padding: 1,
      paddingLeft: space.row,
      borderRadius: radius.sm,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    // The padding gives way to the thicker line, so the text stays still.
    focused: { borderWidth: 2, padding: 0, paddingLeft: space.row - 1, borderColor: colors.text.brand },
    invalid: { borderColor: colors.text.red },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.touch,
      paddingVertical: space.sm,
      paddingRight: space.sm,
      fontFamily: type.body.fontFamily,
      fontSize: type.body.fontSize,
      color: colors.text.plain,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 2 * size.touch, paddingTop: space.row, textAlignVertical: 'top' },
    multilineIcon: { alignSelf: 'flex-start', paddingTop: space.row },
  });
