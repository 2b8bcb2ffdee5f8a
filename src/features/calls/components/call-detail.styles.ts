import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const callDetailStyles = ({ space }: Theme) =>
  StyleSheet.create({
    party: { alignItems: 'center', gap: space.sm },
    actions: { gap: space.sm },
  });
