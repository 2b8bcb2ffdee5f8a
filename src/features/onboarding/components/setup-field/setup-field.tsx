import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { Field } from '@/components/ui/field/field';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import { useText } from '@/src/i18n/use-text.hook';

import type { SetupFieldProps } from './setup-field.types';

export function SetupField({ form, name, ...input }: SetupFieldProps): ReactNode {
  const words = useText().onboarding.setup;
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <Field
          label={words[name]}
          autoCapitalize="none"
          autoCorrect={false}
          {...input}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error && words.invalid[name]}
        />
      )}
    />
  );
}

export function PasswordField({ form }: Pick<SetupFieldProps, 'form'>): ReactNode {
  const words = useText().onboarding.setup;
  const [revealed, setRevealed] = useState(false);
  return (
    <SetupField
      form={form}
      name="password"
      icon="lock-closed-outline"
      hint={words.passwordHint}
      secureTextEntry={!revealed}
      autoComplete="current-password"
      enterKeyHint="go"
      onSubmitEditing={form.submit}
      trailing={
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          tone="muted"
          label={revealed ? words.conceal : words.reveal}
          onPress={() => setRevealed(!revealed)}
        />
      }
    />
  );
}
