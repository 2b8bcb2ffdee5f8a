import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const settingsStyles = ({ space }: Theme) =>
  StyleSheet.create({
    profile: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    names: { flex: 1 },
  });
