import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Field } from '@/components/ui/field/field';
import type { FieldProps } from '@/components/ui/field/field.types';

import type { FormPartProps } from '../hooks/use-conference-form.hook';

type TypedFieldProps = FormPartProps & FieldProps & { name: 'title' | 'duration' | 'pin' };

export function TypedField({ control, name, ...field }: TypedFieldProps): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <Field {...field} ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} />
      )}
    />
  );
}
