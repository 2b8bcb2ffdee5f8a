import { useCallback } from 'react';

import { useDialogs } from '@/components/ui/dialog/dialog-host';
import type { Question } from '@/components/ui/dialog/dialog.types';

type Entry = Omit<Question<never>['choices'][number], 'value'> & { run(): unknown };
type ShowMenu = (
  heading: Pick<Question<never>, 'title' | 'body'>,
  entries: (Entry | false)[],
) => Promise<void>;

/** Offers the actions that apply, and runs the one chosen. */
export function useMenu(): ShowMenu {
  const dialogs = useDialogs();
  return useCallback<ShowMenu>(
    async (heading, entries) => {
      const choices = entries
        .filter((entry) => entry !== false)
        .map(({ run, ...look }) => ({ ...look, value: run }));
      const chosen = await dialogs.choose({ ...heading, choices });
      await chosen?.();
    },
    [dialogs],
  );
}
