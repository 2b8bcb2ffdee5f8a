import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const buttonPairStyles = ({ space }: Theme) =>
  StyleSheet.create({
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    button: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  });
