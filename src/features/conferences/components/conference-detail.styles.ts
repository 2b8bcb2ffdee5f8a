import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const conferenceDetailStyles = ({ space, size }: Theme) =>
  StyleSheet.create({
    group: { gap: space.sm },
    person: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.row },
    note: { flexDirection: 'row', gap: space.row },
    words: { flex: 1 },
  });
