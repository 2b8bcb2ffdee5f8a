import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const dialogStyles = ({ colors, space, radius }: Theme) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: space.md,
      backgroundColor: colors.scrim,
    },
    sheet: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 400,
      maxHeight: '85%',
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.card,
      backgroundColor: colors.page,
    },
    content: { gap: space.sm, padding: space.lg },
    choices: { gap: space.sm, marginTop: space.md },
  });
