import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { FilterPills } from '@/components/ui/filter-pills/filter-pills';
import { ListPage } from '@/components/ui/list-page/list-page';
import { useWidth } from '@/hooks/use-width.hook';
import { listConferences, type Period } from '@/src/domains/conferences/conferences.rules';
import { selectShownConferences } from '@/src/domains/conferences/conferences.selectors';
import { EmptyList } from '@/src/domains/directory/components/empty-list';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { Agenda } from '../components/agenda';
import { ConferenceDetail } from '../components/conference-detail';
import { useNow } from '../hooks/use-now.hook';

const PERIODS: Period[] = ['upcoming', 'past'];

export function ConferencesScreen(): ReactNode {
  const { common, conferences: words } = useText();
  const navigation = useNavigation();
  const twoPanes = useWidth() !== 'phone';
  const now = useNow();
  const [period, setPeriod] = useState<Period>('upcoming');
  const [chosenId, setChosenId] = useState('');
  const all = useAppSelector(selectShownConferences);
  const listed = useMemo(() => listConferences(Object.values(all), period, now), [all, period, now]);
  const current = twoPanes ? (all[chosenId] ?? listed[0]) : undefined;

  // A conference that was just made opens beside the list.
  const newId = Object.values(all).findLast(({ saved }) => !saved)?.id;
  const [openedNewId, setOpenedNewId] = useState(newId);
  if (newId && newId !== openedNewId) {
    setOpenedNewId(newId);
    setChosenId(newId);
    setPeriod('upcoming');
  }

  const create = (): void => navigation.navigate('ConferenceEdit');
  const open = (conferenceId: string): void =>
    twoPanes ? setChosenId(conferenceId) : navigation.navigate('Conference', { conferenceId });
  const show = (chosen: Period): void => {
    setPeriod(chosen);
    setChosenId('');
  };

  return (
    <ListPage
      icon="calendar"
      title={common.tabs.Conferences}
      subtitle={words.subtitle}
      action={{ icon: 'add', label: words.create, onPress: create }}
      controls={
        <FilterPills
          label={words.periodsLabel}
          options={PERIODS.map((value) => ({ value, label: words.periods[value] }))}
          value={period}
          onChange={show}
        />
      }
      detail={
        current ? (
          <ConferenceDetail key={current.id} conference={current} now={now} />
        ) : (
          <EmptyState icon="people-outline" title={words.choose} hint={words.chooseHint} />
        )
      }
    >
      {listed.length > 0 ? (
        <Agenda key={period} conferences={listed} now={now} currentId={current?.id} onOpen={open} />
      ) : (
        <EmptyList
          collection="conferences"
          icon="calendar-outline"
          {...words.empty[period]}
          action={period === 'upcoming' ? { label: words.schedule, onPress: create } : undefined}
        />
      )}
    </ListPage>
  );
}
