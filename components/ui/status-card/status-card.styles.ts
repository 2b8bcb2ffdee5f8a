import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const statusCardStyles = ({ space }: Theme) =>
  StyleSheet.create({
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    names: { flexGrow: 1, flexShrink: 1 },
  });
