import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const presenceDotStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    dot: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    available: { backgroundColor: colors.dot.green },
    away: { backgroundColor: colors.dot.amber },
    busy: { backgroundColor: colors.dot.orange },
    on_call: { backgroundColor: colors.dot.red },
    dnd: { backgroundColor: colors.dot.red },
    offline: { borderWidth: 2, borderColor: colors.dot.grey },
    rim: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.page },
  });
