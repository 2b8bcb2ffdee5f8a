import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const conferenceFormStyles = ({ colors, space, size }: Theme) =>
  StyleSheet.create({
    group: { gap: space.sm },
    moments: { flexDirection: 'row', flexWrap: 'wrap', gap: space.row },
    moment: { flexGrow: 1, maxWidth: '100%' },
    momentButton: { minHeight: size.touch + space.xs, paddingRight: space.row },
    compactPicker: { minHeight: size.touch, alignSelf: 'flex-start' },
    guests: { flexGrow: 0, maxHeight: 3 * size.touch, borderTopWidth: 1, borderTopColor: colors.divider },
    guestRows: { paddingHorizontal: space.md, paddingVertical: space.xs },
  });
