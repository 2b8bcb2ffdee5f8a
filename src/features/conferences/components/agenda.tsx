import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { ListCell } from '@/components/ui/list-cell/list-cell';
import { useStyles } from '@/hooks/use-styles.hook';
import type { ShownConference } from '@/src/domains/conferences/conferences.rules';
import { useDates } from '@/src/i18n/use-text.hook';

import { AgendaCard } from './agenda-card';
import { agendaStyles } from './agenda.styles';

interface AgendaProps {
  conferences: ShownConference[];
  now: number;
  currentId: string | undefined;
  onOpen(conferenceId: string): void;
}

/** A new conference at the top should come into view, not push the list's start out of it. */
const FROM_THE_TOP = { disabled: true };

/** Conferences under a heading for each day. */
export function Agenda({ conferences, now, currentId, onOpen }: AgendaProps): ReactNode {
  const styles = useStyles(agendaStyles);
  const dates = useDates();
  return (
    <FlashList
      data={conferences}
      CellRendererComponent={ListCell}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={FROM_THE_TOP}
      renderItem={({ item, index }) => (
        <>
          {!isSameDay(item.startAt, conferences[index - 1]?.startAt ?? 0) && (
            <AppText role="heading" aria-level={2} variant="label" style={styles.day}>
              {dates.day(item.startAt)}
            </AppText>
          )}
          <AgendaCard
            conference={item}
            now={now}
            current={item.id === currentId}
            onPress={() => onOpen(item.id)}
          />
        </>
      )}
    />
  );
}
