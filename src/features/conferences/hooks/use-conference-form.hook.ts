import { useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';

import {
  blankDraft,
  formOf,
  readForm,
  type ConferenceDraft,
  type ConferenceForm,
} from '@/src/domains/conferences/conference-form.rules';
import type { ShownConference } from '@/src/domains/conferences/conferences.rules';
import { useText } from '@/src/i18n/use-text.hook';

export interface FormPartProps {
  control: Control<ConferenceForm, unknown, ConferenceDraft>;
}

/** `again` takes all but the start from that conference. */
export function useConferenceForm(
  source: ShownConference | undefined,
  again: boolean,
): UseFormReturn<ConferenceForm, unknown, ConferenceDraft> {
  const words = useText().conferences;
  const [defaultValues] = useState(() => {
    const blank = blankDraft(Date.now());
    return formOf({ ...blank, ...source, ...(again && { startAt: blank.startAt }) });
  });

  return useForm<ConferenceForm, unknown, ConferenceDraft>({
    defaultValues,
    resolver(form) {
      const result = readForm(form, Date.now(), again ? undefined : source?.saved?.startAt);
      if ('draft' in result) return { values: result.draft, errors: {} };
      const errors = Object.entries(result.problems).map(([field, type]) => [
        field,
        { type, message: words.problems[type] },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) };
    },
  });
}
