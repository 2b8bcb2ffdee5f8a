import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Avatar } from '@/components/ui/avatar/avatar';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import type { Participant } from '@/contracts/conferences';
import { formatNumber } from '@/contracts/dialling';
import { useStyles } from '@/hooks/use-styles.hook';
import { PresenceAvatar } from '@/src/domains/directory/components/presence-avatar';
import {
  selectColleague,
  selectPersonByNumber,
  selectRegion,
} from '@/src/domains/directory/directory.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { useMemberName } from '../hooks/use-member-name.hook';
import { conferenceDetailStyles } from './conference-detail.styles';

interface RowExtras {
  /** Their part in the conference, or how they get in. */
  note?: string;
  onRemove?(): void;
}

interface PersonRowProps extends RowExtras {
  avatar: ReactNode;
  name: string;
  detail: string | undefined;
}

const AVATAR_SIZE = 40;

function PersonRow({ avatar, name, detail, note, onRemove }: PersonRowProps): ReactNode {
  const styles = useStyles(conferenceDetailStyles);
  const words = useText().conferences;
  const facts = [detail, note].filter(Boolean).join(' · ');
  return (
    <View style={styles.person}>
      {avatar}
      <View style={styles.words}>
        <AppText variant="strong">{name}</AppText>
        {!!facts && (
          <AppText variant="small" tone="muted">
            {facts}
          </AppText>
        )}
      </View>
      {onRemove && <IconButton icon="close" tone="muted" label={words.remove(name)} onPress={onRemove} />}
    </View>
  );
}

function MemberRow({ colleagueId, ...extras }: RowExtras & { colleagueId: string }): ReactNode {
  const { conferences: words, contacts } = useText();
  const { name, isOwn } = useMemberName(colleagueId);
  const listed = useAppSelector((state) => selectColleague(state, colleagueId));
  return (
    <PersonRow
      {...extras}
      avatar={<PresenceAvatar colleagueId={colleagueId} size={AVATAR_SIZE} />}
      name={isOwn ? words.you(name) : name}
      detail={listed && (listed.active ? contacts.shortExtension(listed.extension) : words.leftCompany)}
    />
  );
}

function GuestRow({ number, ...extras }: RowExtras & { number: string }): ReactNode {
  const readable = formatNumber(number, useAppSelector(selectRegion));
  const name = useAppSelector((state) => selectPersonByNumber(state, number)?.name);
  return (
    <PersonRow
      {...extras}
      avatar={<Avatar name={name ?? null} icon="call" size={AVATAR_SIZE} />}
      name={name ?? readable}
      detail={name && readable}
    />
  );
}

export function ParticipantRow({
  participant,
  ...extras
}: RowExtras & { participant: Participant }): ReactNode {
  return 'number' in participant ? (
    <GuestRow {...participant} {...extras} />
  ) : (
    <MemberRow {...participant} {...extras} />
  );
}
