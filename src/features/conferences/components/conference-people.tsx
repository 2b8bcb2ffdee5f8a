import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { keyOfParticipant, type Participant } from '@/contracts/conferences';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectCompany } from '@/src/domains/account/account.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { conferenceDetailStyles } from './conference-detail.styles';
import type { DetailPartProps } from './conference.types';
import { ParticipantRow } from './participant-row';

export function ConferencePeople({ conference, over }: DetailPartProps): ReactNode {
  const styles = useStyles(conferenceDetailStyles);
  const words = useText().conferences;
  const { guestDialOut } = useAppSelector(selectCompany).features;

  const wayIn = (participant: Participant): string | undefined => {
    if (over || !('number' in participant)) return undefined;
    if (!guestDialOut) return words.guestDialsIn;
    return conference.saved?.dialInOnly.includes(participant.number) ? words.guestNotRung : words.guestRung;
  };

  return (
    <View style={styles.group}>
      <AppText role="heading" aria-level={3} variant="label">
        {words.participants}
      </AppText>
      <ParticipantRow participant={{ colleagueId: conference.hostId }} note={words.host} />
      {conference.participants.map((one) => (
        <ParticipantRow key={keyOfParticipant(one)} participant={one} note={wayIn(one)} />
      ))}
    </View>
  );
}
