import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { IconButton } from '@/components/ui/icon-button/icon-button';
import { THEMES } from '@/constants/theme';
import { useKitWords } from '@/hooks/use-kit-words.hook';
import { useStyles } from '@/hooks/use-styles.hook';
import { ThemeContext } from '@/hooks/use-theme.hook';

import { qrCameraStyles } from './qr-camera.styles';
import type { QrCameraProps } from './qr-camera.types';
import { prepareQrDecoder } from './qr-decoder';

const REPEAT_AFTER_MS = 5000;

export function QrCamera({ hint, onRead, onFailure, onBack, children }: QrCameraProps): ReactNode {
  const styles = useStyles(qrCameraStyles);
  const { back } = useKitWords();
  const [decoderReady, setDecoderReady] = useState(false);
  // Readings pass through state, because in a browser the camera keeps the first callback that it is given.
  const [reading, setReading] = useState<{ content: string; at: number } | null>(null);
  const report = useEffectEvent(onRead);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    prepareQrDecoder().then(
      () => setDecoderReady(true),
      () => fail(),
    );
  }, []);
  useEffect(() => {
    if (reading) report(reading.content);
  }, [reading]);

  const see = ({ data: content }: { data: string }): void => {
    const at = Date.now();
    setReading((last) =>
      last?.content === content && at - last.at < REPEAT_AFTER_MS ? last : { content, at },
    );
  };

  return (
    <View style={styles.stage}>
      {decoderReady && (
        <CameraView
          facing="back"
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={see}
          onMountError={onFailure}
          style={styles.camera}
        />
      )}
      <View style={styles.frame} />
      <View style={styles.back}>
        <IconButton icon="arrow-back" tone="onFill" label={back} onPress={onBack} />
      </View>
      <View style={styles.hint}>
        <AppText variant="small" tone="onFill" centered>
          {hint}
        </AppText>
      </View>
      <ThemeContext value={THEMES.dark}>{children}</ThemeContext>
    </View>
  );
}
