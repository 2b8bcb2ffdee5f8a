import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const callPartyStyles = ({ colors, space, radius }: Theme) =>
  StyleSheet.create({
    party: { flexGrow: 1, alignItems: 'center', gap: space.xs },
    roomy: { paddingTop: space.xxl },
    avatar: { marginVertical: space.sm },
    ring: { ...StyleSheet.absoluteFill, borderRadius: radius.pill, backgroundColor: colors.text.brand },
  });
