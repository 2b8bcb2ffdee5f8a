import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text/app-text';
import { FormPanel } from '@/components/ui/form-panel/form-panel';
import { useToast } from '@/components/ui/toast/toast';
import { selectAccount } from '@/src/domains/account/account.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { PasswordField } from '../components/setup-field/setup-field';
import { useSetupForm } from '../hooks/use-setup-form.hook';

export function NewPasswordScreen(): ReactNode {
  const { newPassword: words, setup } = useText().onboarding;
  const navigation = useNavigation();
  const toast = useToast();
  const account = useAppSelector(selectAccount);
  const form = useSetupForm(account, () => {
    toast({ fill: 'green', message: words.done });
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormPanel
      title={words.title}
      error={form.failure}
      onCancel={navigation.goBack}
      submit={{ label: setup.submit, busy: form.busy, onPress: form.submit }}
    >
      <AppText tone="muted">{words.body(account.extension)}</AppText>
      <PasswordField form={form} />
    </FormPanel>
  );
}
