import { useCallback } from 'react';

import { useToast } from '@/components/ui/toast/toast';
import { useText } from '@/src/i18n/use-text.hook';

import { alertRaised } from '../../shared/alerts.slice';
import { useAppDispatch } from '../../shared/components/use-store.hook';
import { selectUnsentFor } from '../outbox.selectors';
import { discardWrite, enqueue } from '../outbox.service';

/** Drops a record's unsent change, and offers to undo that. */
export function useDiscard(): (recordId: string) => void {
  const words = useText().sync;
  const run = useAppDispatch();
  const toast = useToast();

  return useCallback(
    (recordId) =>
      run((dispatch, getState) => {
        const item = selectUnsentFor(getState(), recordId);
        if (!item) return;
        const undo = (): void =>
          void dispatch(enqueue(item.write)).catch(() => dispatch(alertRaised('unexpected')));
        dispatch(discardWrite(item.id));
        toast({ message: words.discarded, action: { label: words.undo, onPress: undo } });
      }),
    [run, toast, words],
  );
}
