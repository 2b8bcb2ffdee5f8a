import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const loadingStyles = ({ space }: Theme) =>
  StyleSheet.create({ area: { flexGrow: 1, justifyContent: 'center', padding: space.md } });
