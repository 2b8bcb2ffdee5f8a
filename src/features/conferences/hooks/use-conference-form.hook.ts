import { useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import { selectCompany } from '@/src/domains/account/account.selectors';
import {
  blankDraft,
  formOf,
  readForm,
  type ConferenceDraft,
  type ConferenceForm,
} from '@/src/domains/conferences/conference-form.rules';
import type { ShownConference } from '@/src/domains/conferences/conferences.rules';
import { selectColleagues } from '@/src/domains/mirror/mirror.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

export interface FormPartProps {
  control: Control<ConferenceForm, unknown, ConferenceDraft>;
}

/** `again` takes all from that conference but its start, and a PIN that its people know. */
export function useConferenceForm(
  source: ShownConference | undefined,
  again: boolean,
): UseFormReturn<ConferenceForm, unknown, ConferenceDraft> {
  const words = useText().conferences;
  const { dialplan } = useAppSelector(selectCompany).features;
  const directory = useAppSelector(selectColleagues);
  const [defaultValues] = useState(() => {
    const blank = blankDraft(Date.now());
    const draft = { ...blank, ...source };
    // Without our dialplan the PIN is the room's own.
    return formOf(again ? { ...draft, startAt: blank.startAt, pin: dialplan ? null : draft.pin } : draft);
  });

  return useForm<ConferenceForm, unknown, ConferenceDraft>({
    defaultValues,
    resolver(form) {
      const result = readForm(form, Date.now(), again ? undefined : source?.saved?.startAt, directory);
      if ('draft' in result) return { values: result.draft, errors: {} };
      const errors = Object.entries(result.problems).map(([field, type]) => [
        field,
        { type, message: words.problems[type] },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) };
    },
  });
}
