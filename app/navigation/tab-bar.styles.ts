import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const tabBarStyles = ({ colors, space, radius, size }: Theme) =>
  StyleSheet.create({
    bar: { borderColor: colors.divider, backgroundColor: colors.chrome },
    phone: { flexDirection: 'row', justifyContent: 'space-evenly', borderTopWidth: 1 },
    tablet: { gap: space.xs, borderRightWidth: 1, padding: space.sm },
    desktop: { width: 220, gap: space.xs, borderRightWidth: 1, padding: space.sm },
    tab: { minHeight: size.touch, alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radius.md },
    // All are equally wide, but for the longest label on the narrowest phone.
    phoneTab: { minWidth: '18.5%', flexShrink: 1 },
    tabletTab: {},
    desktopTab: { flexDirection: 'row', gap: space.row, paddingHorizontal: space.sm },
    smallLabel: { fontSize: 11 },
    tile: { paddingHorizontal: 14, paddingVertical: space.xs, borderRadius: radius.md },
    activeTile: { backgroundColor: colors.tint.brand },
    count: { position: 'absolute', top: -4, left: 30, flexDirection: 'row', width: 40 },
  });
