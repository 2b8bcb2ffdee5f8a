import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { useStore } from 'react-redux';

import { useLeaveGuard } from '@/components/ui/dialog/use-leave-guard.hook';
import { useToast } from '@/components/ui/toast/toast';
import { useText } from '@/src/i18n/use-text.hook';

import type { RootState } from '../../shared/store.types';
import { formKept } from '../kept-forms.slice';

/**
 * A leave guard for a form that takes a while to fill in. The app can end with no chance to ask, so the changed
 * fields are kept on the device until they are saved or discarded, and are back when the form next opens.
 */
export function useKeptForm<Values extends FieldValues>(
  id: string,
  { setValue, subscribe }: Pick<UseFormReturn<Values>, 'setValue' | 'subscribe'>,
  guarded: boolean,
): () => void {
  const { dispatch, getState } = useStore<RootState>();
  const words = useText().sync;
  const toast = useToast();
  const stopKeeping = useRef<() => void>(undefined);

  const restore = useEffectEvent(() => {
    const kept = getState().keptForms.find((form) => form.id === id);
    if (!kept) return;
    for (const [field, value] of Object.entries(kept.changes)) {
      setValue(field as Path<Values>, value as PathValue<Values, Path<Values>>, { shouldDirty: true });
    }
    toast({ message: words.restored });
  });

  useEffect(() => {
    stopKeeping.current = subscribe({
      formState: { values: true },
      callback({ values, defaultValues }) {
        // Copied, since the store freezes what it holds and the form changes its values in place.
        const changed = Object.entries(values).flatMap(([field, value]) => {
          const json = JSON.stringify(value);
          return json === JSON.stringify(defaultValues?.[field]) ? [] : [[field, JSON.parse(json)]];
        });
        dispatch(formKept({ id, changes: Object.fromEntries(changed) }));
      },
    });
    restore();
    return stopKeeping.current;
  }, [dispatch, id, subscribe]);

  return useLeaveGuard(guarded, () => {
    stopKeeping.current?.();
    dispatch(formKept({ id, changes: {} }));
  });
}
