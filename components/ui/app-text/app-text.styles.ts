import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const appTextStyles = ({ type }: Theme) =>
  StyleSheet.create({
    ...type,
    numeric: { fontVariant: ['tabular-nums'] },
    centered: { textAlign: 'center' },
  });
