import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const callFrameStyles = ({ colors, space, size, radius }: Theme) =>
  StyleSheet.create({
    overlay: {
      ...StyleSheet.absoluteFill,
      backgroundColor: colors.chrome,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
    column: { flex: 1, width: '100%', maxWidth: 420, maxHeight: 880, margin: 'auto' },
    bar: {
      minHeight: size.touch + space.xs,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingLeft: space.sm,
      paddingRight: space.md,
    },
    body: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.md },
    footer: {
      flexDirection: 'row',
      justifyContent: 'space-evenly',
      padding: space.md,
      paddingVertical: space.row,
    },
    roomyFooter: { paddingTop: space.xl, paddingBottom: space.xxl },
    aboveControls: { marginBottom: space.md },
    emptyPlace: { width: '33%' },
    controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.row },
    otherCall: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.row,
      paddingLeft: space.row,
      borderRadius: radius.md,
      backgroundColor: colors.tint.grey,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    picker: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
    sentKeys: { minHeight: 28, letterSpacing: space.xs },
  });
