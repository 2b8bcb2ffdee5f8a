import type { ReactNode } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';

import { Field } from '@/components/ui/field/field';
import type { FieldProps } from '@/components/ui/field/field.types';
import type { ClientForm } from '@/contracts/client-form';
import { useText } from '@/src/i18n/use-text.hook';

import type { ClientControl } from '../hooks/use-client-form.hook';

type ClientFieldProps = FieldProps & {
  control: ClientControl;
  name: FieldPathByValue<ClientForm, string>;
  /** Where the keyboard's return key leads. */
  onNext?(): void;
};

export function ClientField({ control, name, onNext, ...props }: ClientFieldProps): ReactNode {
  const problems: Record<string, string> = useText().contacts.problems;
  // The phones are judged together, so typing in one can settle another's error.
  const rules = name.startsWith('phones') ? ({ deps: 'phones' } as const) : undefined;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <Field
      // Autofill would offer the user's own details.
      autoComplete="off"
      autoCorrect={false}
      {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message && problems[error.message]}
    />
  );
}
