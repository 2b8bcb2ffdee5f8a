import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar/avatar';
import { useStyles } from '@/hooks/use-styles.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useAppSelector } from '../../shared/components/use-store.hook';
import { selectColleague } from '../directory.selectors';
import { PresenceDot } from './presence-dot';
import { presenceDotStyles } from './presence-dot.styles';
import { usePresence } from './use-presence.hook';

/** A colleague's avatar. It has no dot while their presence is not known. */
export function PresenceAvatar({
  colleagueId,
  size = 48,
}: {
  colleagueId: string;
  size?: number;
}): ReactNode {
  const styles = useStyles(presenceDotStyles);
  const words = useText().contacts.presence;
  const name = useAppSelector((state) => selectColleague(state, colleagueId)?.name ?? null);
  const presence = usePresence(colleagueId)?.state;

  const mark = presence && (
    <View role="img" aria-label={words[presence]} style={styles.rim}>
      <PresenceDot presence={presence} size={Math.max(12, size / 4)} />
    </View>
  );
  return <Avatar name={name} size={size} mark={mark} />;
}
