import type { FieldProps } from '@/components/ui/field/field.types';
import type { ManualSetup } from '@/contracts/setup-code';

import type { SetupForm } from '../../hooks/use-setup-form.hook';

export interface SetupFieldProps extends Omit<FieldProps, 'label'> {
  form: SetupForm;
  name: keyof ManualSetup;
}
