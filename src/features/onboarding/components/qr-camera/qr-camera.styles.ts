import { StyleSheet } from 'react-native';

import { THEMES, type Theme } from '@/constants/theme';

export const qrCameraStyles = ({ colors, space, radius }: Theme) =>
  StyleSheet.create({
    stage: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.lg,
      padding: space.lg,
      overflow: 'hidden',
      backgroundColor: THEMES.dark.colors.chrome,
    },
    camera: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    frame: {
      width: 248,
      height: 248,
      borderRadius: radius.lg,
      borderWidth: 3,
      borderColor: colors.text.onFill,
      // Dims everything outside the frame.
      boxShadow: `0 0 0 2000px ${colors.scrim}`,
    },
    back: {
      position: 'absolute',
      top: space.sm,
      left: space.sm,
      borderRadius: radius.pill,
      backgroundColor: THEMES.dark.colors.chrome,
    },
    hint: {
      maxWidth: 320,
      padding: space.row,
      borderRadius: radius.md,
      backgroundColor: THEMES.dark.colors.chrome,
    },
  });
