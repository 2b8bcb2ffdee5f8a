import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button/button';
import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { Page } from '@/components/ui/page/page';
import { useToast } from '@/components/ui/toast/toast';
import { readSetupCode } from '@/contracts/setup-code';
import { codeOffered } from '@/src/domains/account/account.slice';
import { useAppDispatch } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { QrCamera } from '../components/qr-camera/qr-camera';

export function ScannerScreen(): ReactNode {
  const { scanner: words, setup } = useText().onboarding;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [failed, setFailed] = useState(false);

  const read = (content: string): void => {
    if (!navigation.isFocused()) return;
    const code = readSetupCode(content);
    if (!code) return toast({ fill: 'red', message: words.notACode });
    navigation.goBack();
    dispatch(codeOffered({ code, source: 'scan' }));
  };

  const manualEntry = <Button label={setup.manual} onPress={navigation.goBack} />;
  if (failed) {
    return (
      <Page title={setup.scan} scrolls={false} onBack={navigation.goBack} footer={manualEntry}>
        <EmptyState icon="videocam-off-outline" title={words.failedTitle} hint={words.failedHint} />
      </Page>
    );
  }
  return (
    <QrCamera hint={words.hint} onRead={read} onFailure={() => setFailed(true)} onBack={navigation.goBack}>
      {manualEntry}
    </QrCamera>
  );
}
