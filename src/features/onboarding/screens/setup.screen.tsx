import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Banner } from '@/components/ui/banner/banner';
import { Button } from '@/components/ui/button/button';
import { useStyles } from '@/hooks/use-styles.hook';
import { requestPermission } from '@/src/domains/account/permissions.service';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { FirstRunPage } from '../components/first-run-page/first-run-page';
import { PasswordField, SetupField } from '../components/setup-field/setup-field';
import { useOfferedCode } from '../hooks/use-offered-code.hook';
import { useSetupForm } from '../hooks/use-setup-form.hook';
import { setupStyles } from './setup.screen.styles';

export function SetupScreen(): ReactNode {
  const styles = useStyles(setupStyles);
  const { common, onboarding } = useText();
  const words = onboarding.setup;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useSetupForm({ domain: '', extension: '' });
  useOfferedCode(form);
  const retry = form.retry && { label: common.retry, onPress: form.retry };

  const scan = async (): Promise<void> => {
    const grant = await dispatch(requestPermission('camera'));
    navigation.navigate(grant === 'granted' ? 'Scanner' : 'CameraDenied');
  };

  return (
    <FirstRunPage
      icon="link"
      title={words.title}
      subtitle={words.subtitle}
      footer={
        <>
          {form.failure && <Banner fill="red" message={form.failure} action={retry} />}
          <Button label={words.submit} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Button look="outline" icon="qr-code-outline" label={words.scan} disabled={form.busy} onPress={scan} />
      <View style={styles.divider}>
        <View style={styles.rule} />
        <AppText variant="small" tone="muted">
          {words.manual}
        </AppText>
        <View style={styles.rule} />
      </View>
      <SetupField
        form={form}
        name="domain"
        icon="globe-outline"
        placeholder={words.domainExample}
        inputMode="url"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('extension')}
      />
      <SetupField
        form={form}
        name="extension"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} />
    </FirstRunPage>
  );
}
