import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const iconTileStyles = ({ space, radius }: Theme) =>
  StyleSheet.create({ tile: { padding: space.sm, borderRadius: radius.md } });
