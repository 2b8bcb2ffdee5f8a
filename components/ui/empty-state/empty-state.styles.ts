import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const emptyStateStyles = ({ space }: Theme) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      padding: space.lg,
    },
    hint: { maxWidth: 360 },
    action: { marginTop: space.md },
  });
