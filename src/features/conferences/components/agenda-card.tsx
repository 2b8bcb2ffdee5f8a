import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Button } from '@/components/ui/button/button';
import { Card } from '@/components/ui/card/card';
import { Touchable } from '@/components/ui/touchable/touchable';
import { useStyles } from '@/hooks/use-styles.hook';
import { isJoinOpen } from '@/src/domains/conferences/conferences.rules';
import { useDates, useText } from '@/src/i18n/use-text.hook';

import { sayHours } from '../conference.words';
import { useJoin } from '../hooks/use-join.hook';
import { useMemberName } from '../hooks/use-member-name.hook';
import { agendaStyles } from './agenda.styles';
import { ConferenceBadge, markOf } from './conference-badge';
import type { ConferenceViewProps } from './conference.types';

interface AgendaCardProps extends ConferenceViewProps {
  /** Its detail is open beside the list. */
  current: boolean;
  onPress(): void;
}

function QuickJoin({ conference }: Pick<ConferenceViewProps, 'conference'>): ReactNode {
  const styles = useStyles(agendaStyles);
  const words = useText().conferences;
  const { join, canCall } = useJoin(conference);
  return (
    <Button
      accent="green"
      icon="call"
      label={words.join}
      aria-label={words.joinNamed(conference.title)}
      disabled={!canCall}
      onPress={join}
      style={styles.join}
    />
  );
}

export function AgendaCard({ conference, now, current, onPress }: AgendaCardProps): ReactNode {
  const styles = useStyles(agendaStyles);
  const words = useText().conferences;
  const dates = useDates();
  const host = useMemberName(conference.hostId);
  const mark = markOf(conference, now);
  const open = isJoinOpen(conference, now);
  const over = mark === 'ended' || mark === 'cancelled';
  const hostedBy = host.isOwn ? words.hostedByYou : words.hostedBy(host.name);

  return (
    <Card style={[styles.card, current && styles.current]}>
      <Touchable onPress={onPress} style={styles.target}>
        <View style={[styles.stripe, open && styles.openStripe, over && styles.overStripe]} />
        <View style={styles.words}>
          <View style={styles.hours}>
            <AppText variant="label" tone="muted" numeric>
              {sayHours(dates, conference)}
            </AppText>
            {mark !== 'scheduled' && mark !== 'ended' && <ConferenceBadge mark={mark} />}
          </View>
          <AppText variant="strong" numberOfLines={2} style={mark === 'cancelled' && styles.struck}>
            {conference.title}
          </AppText>
          <AppText variant="small" tone="muted" numberOfLines={2}>
            {`${words.people(conference.participants.length + 1)} · ${hostedBy}`}
          </AppText>
        </View>
      </Touchable>
      {open && !current && <QuickJoin conference={conference} />}
    </Card>
  );
}
