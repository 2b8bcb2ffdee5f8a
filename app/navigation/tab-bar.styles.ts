import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const tabBarStyles = ({ colors, space, radius, size }: Theme) =>
  StyleSheet.create({
    bar: { borderColor: colors.divider, backgroundColor: colors.chrome },
    phone: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: space.xs },
    tablet: { gap: space.xs, borderRightWidth: 1, padding: space.sm },
    desktop: { width: 220, gap: space.xs, borderRightWidth: 1, padding: space.sm },
    tab: { minHeight: size.touch, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radius.md },
    // Each takes its label's width plus a share of the rest, so the longest label fits at 320.
    phoneTab: { flexGrow: 1, flexShrink: 1 },
    tabletTab: {},
    desktopTab: { flexDirection: 'row', gap: space.row, paddingHorizontal: space.sm },
    tile: { paddingHorizontal: 14, paddingVertical: space.xs, borderRadius: radius.md },
    activeTile: { backgroundColor: colors.tint.brand },
    count: { position: 'absolute', top: -4, left: 30, flexDirection: 'row', width: 40 },
  });
