import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMemo, useState } from 'react';
import { useForm, type Control, type UseFormSetFocus } from 'react-hook-form';

import { clientFormSchema, type ClientForm } from '@/contracts/client-form';
import type { Client, ClientDetails } from '@/contracts/clients';
import { selectCompany } from '@/src/domains/account/account.selectors';
import { formOf } from '@/src/domains/clients/clients.rules';
import { saveClient } from '@/src/domains/clients/clients.service';
import { useKeptForm } from '@/src/domains/outbox/components/use-kept-form.hook';
import { useFailureWords } from '@/src/domains/shared/components/use-failure-words.hook';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

export type ClientControl = Control<ClientForm, unknown, ClientDetails>;

interface ClientFormState {
  control: ClientControl;
  setFocus: UseFormSetFocus<ClientForm>;
  save(): void;
  saving: boolean;
  /** Why the last save could not be kept. */
  error: string | undefined;
  /** Closes the form without asking. */
  leave(): void;
}

/** Edits `client`, or starts a new one from `number`. */
export function useClientForm(client: Client | undefined, number: string): ClientFormState {
  const words = useText().contacts;
  const label = words.form.labels.mobile;
  const dispatch = useAppDispatch();
  const explain = useFailureWords(words.failures);
  const company = useAppSelector(selectCompany);
  const [opened, setOpened] = useState(client);

  const resolver = useMemo(() => standardSchemaResolver(clientFormSchema(company)), [company]);
  const values = useMemo(
    () => formOf(opened ?? { phones: [{ label, number }] }, company.region),
    [opened, label, number, company.region],
  );
  const form = useForm({ resolver, values });
  const { control, setFocus, setError, handleSubmit, formState } = form;
  const leave = useKeptForm(`client/${opened?.id ?? number}`, form, formState.isDirty);

  // An untouched form follows changes from other devices; one that was typed in never moves.
  if (client && client !== opened && !formState.isDirty) setOpened(client);

  const save = handleSubmit(async (details) => {
    try {
      await dispatch(saveClient(details, opened));
      leave();
    } catch (error) {
      setError('root', { message: explain(error) });
    }
  });

  const saving = formState.isSubmitting || formState.isSubmitSuccessful;
  return { control, setFocus, save, saving, error: formState.errors.root?.message, leave };
}
