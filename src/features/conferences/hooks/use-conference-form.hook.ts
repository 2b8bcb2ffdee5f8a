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

export function useConferenceForm(
  edited: ShownConference | undefined,
): UseFormReturn<ConferenceForm, unknown, ConferenceDraft> {
  const words = useText().conferences;
  const [defaultValues] = useState(() => formOf(edited ?? blankDraft(Date.now())));

  return useForm<ConferenceForm, unknown, ConferenceDraft>({
    defaultValues,
    resolver(form) {
      const result = readForm(form, Date.now(), edited?.saved?.startAt);
      if ('draft' in result) return { values: result.draft, errors: {} };
      const errors = Object.entries(result.problems).map(([field, type]) => [
        field,
        { type, message: words.problems[type] },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) };
    },
  });
}
