import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const sectionStyles = ({ space }: Theme) =>
  StyleSheet.create({ section: { gap: space.sm }, card: { gap: space.sm, paddingVertical: space.row } });
