import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const fieldStyles = ({ space }: Theme) => StyleSheet.create({ frame: { gap: space.sm } });
