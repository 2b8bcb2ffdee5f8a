import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

/** A phone's input grows with its text by itself; a browser's has to be told. */
const growsInBrowser = { fieldSizing: 'content' };

export const composerStyles = ({ colors, space, size, type }: Theme) =>
  StyleSheet.create({
    bar: {
      gap: space.sm,
      paddingHorizontal: space.row,
      paddingVertical: space.sm,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.chrome,
    },
    line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
    input: {
      ...growsInBrowser,
      flex: 1,
      minWidth: 0,
      minHeight: size.touch,
      maxHeight: 3 * size.touch,
      paddingHorizontal: space.md,
      paddingVertical: space.row - 1,
      borderRadius: space.lg,
      borderWidth: 1,
      borderColor: colors.outline,
      outlineColor: colors.text.brand,
      backgroundColor: colors.page,
      color: colors.text.plain,
      fontFamily: type.body.fontFamily,
      fontSize: type.body.fontSize,
    },
    length: { textAlign: 'right' },
  });
