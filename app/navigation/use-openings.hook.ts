import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { openingShown, selectOpening, type Opening } from '@/src/domains/shared/openings.slice';

function wayTo(opening: Opening): NavigationAction {
  const { navigate } = CommonActions;
  if ('number' in opening) return navigate('Tabs', { screen: 'Keypad', params: opening }, { pop: true });
  const { notice } = opening;
  if (notice.kind === 'message') return navigate('Conversation', { peerId: notice.peerId }, { pop: true });
  if (notice.kind === 'conference_removed') return navigate('Tabs', { screen: 'Conferences' }, { pop: true });
  if ('conferenceId' in notice) return navigate('Conference', { conferenceId: notice.conferenceId });
  return navigate('Tabs', { screen: 'Calls' }, { pop: true });
}

/** Shows the screen that a tapped notice or a `tel:` link asked for, also from a cold start. */
export function useOpenings(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const opening = useAppSelector(selectOpening);

  useEffect(() => {
    if (!opening) return;
    dispatch(openingShown());
    navigation.dispatch(wayTo(opening));
  }, [opening, navigation, dispatch]);
}
