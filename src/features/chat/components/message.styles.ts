import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const messageStyles = ({ colors, space, radius, size }: Theme) =>
  StyleSheet.create({
    list: { flex: 1, paddingBottom: space.xs },
    toNewest: { position: 'absolute', right: space.md, bottom: space.sm },
    older: {
      minHeight: size.touch,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: space.md,
    },

    divider: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.md,
      paddingTop: space.row,
      paddingBottom: space.sm,
    },
    day: {
      paddingHorizontal: space.row,
      paddingVertical: space.xs,
      borderRadius: radius.md,
      backgroundColor: colors.tint.grey,
    },
    rule: { flex: 1, height: 1, backgroundColor: colors.text.brand },

    row: { alignItems: 'flex-start', paddingHorizontal: space.md, paddingBottom: space.xs },
    ownRow: { alignItems: 'flex-end' },
    newTurn: { paddingTop: space.sm },
    bubble: {
      maxWidth: '75%',
      paddingHorizontal: space.row,
      paddingTop: space.sm,
      paddingBottom: space.xs,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.bubble.other,
      cursor: 'auto',
    },
    ownBubble: { borderColor: colors.bubble.own, backgroundColor: colors.bubble.own },
    link: { textDecorationLine: 'underline' },
    footer: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    time: { color: colors.bubble.time },
    options: {
      width: space.lg,
      height: space.lg,
      alignItems: 'center',
      justifyContent: 'center',
      marginLeft: 'auto',
      marginRight: -space.xs,
    },
    retry: { minHeight: size.touch, paddingTop: space.xs },
  });
