import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const sidePanelStyles = ({ colors, size }: Theme) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    panel: { flex: 1 },
    side: { width: size.panel, alignSelf: 'flex-end' },
  });
