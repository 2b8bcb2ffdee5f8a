import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Card } from '@/components/ui/card/card';
import { Fact } from '@/components/ui/fact/fact';
import { Icon } from '@/components/ui/icon/icon';
import type { Conference } from '@/contracts/conferences';
import { formatNumber } from '@/contracts/dialling';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectCompany } from '@/src/domains/account/account.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import { sayHours, sayLength } from '../conference.words';
import { conferenceDetailStyles } from './conference-detail.styles';
import type { DetailPartProps } from './conference.types';

function WayIn({ conference: { channelId, pin } }: { conference: Conference }): ReactNode {
  const styles = useStyles(conferenceDetailStyles);
  const words = useText().conferences;
  const { conferenceDialIn, region, features } = useAppSelector(selectCompany);
  const guardedBy = pin ? 'invitedOrPin' : 'invited';
  const access = features.dialplan ? guardedBy : 'unguarded';
  return (
    <>
      <Fact icon="enter-outline" label={words.room} value={channelId} />
      {!!pin && <Fact icon="key-outline" label={words.pin} value={pin} />}
      {!!conferenceDialIn && access !== 'invited' && (
        <Fact icon="call-outline" label={words.dialIn} value={formatNumber(conferenceDialIn, region)} />
      )}
      <View style={styles.note}>
        <Icon name={features.dialplan ? 'lock-closed-outline' : 'lock-open-outline'} tone="muted" />
        <AppText variant="small" tone="muted" style={styles.words}>
          {words.access[access]}
        </AppText>
      </View>
    </>
  );
}

export function ConferenceFacts({ conference, over }: DetailPartProps): ReactNode {
  const words = useText().conferences;
  const dates = useDates();
  const hours = `${sayHours(dates, conference)} · ${sayLength(words, conference.durationMin)}`;
  return (
    <Card>
      <Fact icon="time-outline" label={words.when} value={`${dates.day(conference.startAt)}\n${hours}`} />
      {conference.saved && !over && <WayIn conference={conference.saved} />}
    </Card>
  );
}
