import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const unsentNoticeStyles = ({ space }: Theme) => StyleSheet.create({ notice: { gap: space.sm } });
