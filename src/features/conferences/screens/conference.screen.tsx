import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';

import { Page } from '@/components/ui/page/page';
import type { StackRoutes } from '@/constants/routes';
import { selectShownConferences } from '@/src/domains/conferences/conferences.selectors';
import { EmptyList } from '@/src/domains/directory/components/empty-list';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { ConferenceDetail } from '../components/conference-detail';
import { useNow } from '../hooks/use-now.hook';

export function ConferenceScreen(): ReactNode {
  const words = useText().conferences;
  const { goBack } = useNavigation();
  const { conferenceId } = useRoute<RouteProp<StackRoutes, 'Conference'>>().params;
  const conference = useAppSelector((state) => selectShownConferences(state)[conferenceId]);
  const now = useNow();

  // Discarding a conference that the server never had leaves nothing to show.
  const onlyHere = useRef(false);
  useEffect(() => {
    if (!conference && onlyHere.current) goBack();
    onlyHere.current = !!conference && !conference.saved;
  }, [conference, goBack]);

  if (conference) return <ConferenceDetail conference={conference} now={now} onBack={goBack} />;
  return (
    <Page title={words.conference} onBack={goBack} scrolls={false}>
      <EmptyList
        collection="conferences"
        icon="calendar-clear-outline"
        title={words.gone}
        hint={words.goneHint}
      />
    </Page>
  );
}
