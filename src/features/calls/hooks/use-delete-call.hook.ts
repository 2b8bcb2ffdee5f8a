import { useCallback } from 'react';

import { useToast } from '@/components/ui/toast/toast';
import type { CallRecord } from '@/contracts/calls';
import { deleteCall, restoreCall } from '@/src/domains/history/history.service';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

/** Deletes at once, and offers to undo it. */
export function useDeleteCall(): (call: CallRecord) => Promise<void> {
  const words = useText().calls.history;
  const dispatch = useAppDispatch();
  const toast = useToast();
  return useCallback(
    async (call) => {
      if (!(await dispatch(deleteCall(call)))) return;
      toast({
        message: words.deleted,
        action: { label: words.undo, onPress: () => dispatch(restoreCall(call)) },
      });
    },
    [dispatch, toast, words],
  );
}
