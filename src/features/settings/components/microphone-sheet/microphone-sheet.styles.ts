import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const microphoneSheetStyles = ({ colors, space, radius, size }: Theme) =>
  StyleSheet.create({
    scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
    content: {
      width: '100%',
      maxWidth: size.panel,
      alignSelf: 'center',
      gap: space.row,
      padding: space.lg,
      borderTopLeftRadius: radius.lg,
      borderTopRightRadius: radius.lg,
      backgroundColor: colors.page,
    },
    words: { alignItems: 'center', gap: space.sm, paddingBottom: space.sm },
  });
