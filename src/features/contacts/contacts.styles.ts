import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/theme';

export const contactsStyles = ({ space, size }: Theme) =>
  StyleSheet.create({
    spread: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
    grow: { flex: 1 },
    listTop: { gap: space.sm, padding: space.md, paddingBottom: space.xs },
    outcome: { gap: space.md, padding: space.md, paddingBottom: 0 },
    profile: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
    profileWords: { alignSelf: 'stretch' },
    link: {
      minHeight: size.touch,
      minWidth: size.touch,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
    },
    linkWords: { flexShrink: 1 },
    phone: { gap: space.sm },
    addPhone: { alignSelf: 'flex-start', marginVertical: -space.row },
    // Level with the field's own label; the touch area reaches into the gap above.
    phoneLabel: { position: 'absolute', top: -space.row, right: 0, maxWidth: '50%' },
  });
