import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const swipeRowStyles = ({ space }: Theme) =>
  StyleSheet.create({
    action: { width: 112, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  });
