import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const badgeStyles = ({ space, radius }: Theme) =>
  StyleSheet.create({
    // The outer row keeps the badge as wide as its words in any parent.
    holder: { flexDirection: 'row', maxWidth: '100%' },
    badge: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
      borderRadius: radius.md,
    },
    label: { flexShrink: 1 },
  });
