import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const peopleListStyles = ({ space }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    search: { padding: space.md, paddingBottom: space.sm },
    initial: { paddingHorizontal: space.md, paddingTop: space.sm },
  });
