import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../shared/components/use-store.hook';
import { selectPresence } from '../directory.selectors';
import { visibilityChanged, type KnownPresence } from '../directory.slice';

/** A colleague's presence, which is listened to for as long as the caller's screen is in front. */
export function usePresence(colleagueId: string): KnownPresence | undefined {
  const dispatch = useAppDispatch();
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;
    dispatch(visibilityChanged({ colleagueId, visible: true }));
    return () => void dispatch(visibilityChanged({ colleagueId, visible: false }));
  }, [colleagueId, dispatch, focused]);

  return useAppSelector((state) => selectPresence(state, colleagueId));
}
