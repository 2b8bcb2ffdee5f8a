import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const appTextStyles = ({ type }: Theme) =>
  StyleSheet.create({
    ...type,
    numeric: { fontVariant: ['tabular-nums'] },
    centered: { textAlign: 'center' },
  });

/** A browser works an inline style out again at each drawing, and a sheet's only once. */
export const toneStyles = ({ colors }: Theme) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors.text).map(([tone, color]) => [tone, { color }])),
  );
