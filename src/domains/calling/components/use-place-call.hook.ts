import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'react-redux';

import { useDialogs } from '@/components/ui/dialog/dialog-host';
import { useText } from '@/src/i18n/use-text.hook';

import { selectPersonByNumber } from '../../directory/directory.selectors';
import { useAppDispatch, useAppSelector } from '../../shared/components/use-store.hook';
import type { RootState } from '../../shared/store.types';
import { selectForeground, selectOnline } from '../../shared/surroundings.slice';
import { selectLineStatus, selectOnCall } from '../calling.selectors';
import { placeCall, prepareToCall, readDialled, type CallOptions } from '../calling.service';

interface PlaceCall {
  /** False when nothing was dialled. The user has then been told why, or backed out. */
  call(typed: string, options?: Omit<CallOptions, 'asExtension'>): Promise<boolean>;
  /** False offline, when Call buttons are disabled. */
  canCall: boolean;
}

/** For every Call button. While one is on screen, the engine keeps ready for a call. */
export function usePlaceCall(): PlaceCall {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const dialogs = useDialogs();
  const words = useText().calls.emergency;
  const canCall = useAppSelector(selectOnline);
  const isFocused = useIsFocused();
  const isCallLikely = useAppSelector(
    (state) =>
      isFocused && selectForeground(state) && selectLineStatus(state) === 'connected' && !selectOnCall(state),
  );

  useEffect(() => {
    if (isCallLikely) dispatch(prepareToCall());
  }, [dispatch, isCallLikely]);

  const call = useCallback<PlaceCall['call']>(
    async (typed, options) => {
      const dialled = dispatch(readDialled(typed));
      if (dialled.kind !== 'emergency') return dispatch(placeCall(typed, options)) !== null;

      const colleague = selectPersonByNumber(store.getState(), dialled.digits);
      const asExtension = colleague
        ? await dialogs.choose({
            title: words.choiceTitle(dialled.digits),
            body: words.choiceBody(colleague.name),
            choices: [
              { value: false, label: words.callServices, icon: 'medkit', accent: 'red' },
              { value: true, label: words.callColleague(colleague.name), icon: 'call' },
            ],
          })
        : false;
      if (asExtension === null) return false;
      return dispatch(placeCall(typed, { ...options, asExtension })) !== null || !asExtension;
    },
    [dialogs, dispatch, store, words],
  );

  return { call, canCall };
}
