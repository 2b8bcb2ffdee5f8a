import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/button/button';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { Page } from '@/components/ui/page/page';
import { SystemSettingsButton } from '@/src/domains/account/components/system-settings-button';
import { selectPermissions } from '@/src/domains/account/permissions.slice';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

export function CameraDeniedScreen(): ReactNode {
  const { scanner: words, setup } = useText().onboarding;
  const navigation = useNavigation();
  const { camera } = useAppSelector(selectPermissions);
  const missing = camera === 'unavailable';

  useEffect(() => {
    if (camera === 'granted') navigation.dispatch(StackActions.replace('Scanner'));
  }, [camera, navigation]);

  return (
    <Page
      title={setup.scan}
      scrolls={false}
      onBack={navigation.goBack}
      footer={
        <>
          {!missing && <SystemSettingsButton />}
          <Button look="outline" label={setup.manual} onPress={navigation.goBack} />
        </>
      }
    >
      <EmptyState
        icon="videocam-off-outline"
        title={missing ? words.missingTitle : words.deniedTitle}
        hint={words.deniedHint}
      />
    </Page>
  );
}
