import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state/empty-state';
import { Loading } from '@/components/ui/loading/loading';
import { useStyles } from '@/hooks/use-styles.hook';
import { useTheme } from '@/hooks/use-theme.hook';
import { selectOpenElsewhere, selectStage } from '@/src/domains/account/account.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { FirstRunNavigator } from '../navigation/first-run.navigator';
import { Crashed, Guarded } from './guarded';
import { shellStyles } from './shell.styles';
import { useFontsReady } from './use-fonts-ready.hook';
import { usePageLanguage } from './use-page-language.hook';

/** Loads the signed-in screens apart, so that a browser's first screen does not wait for them. */
function LoadedPhone(): ReactNode {
  // Not React.lazy, whose fallback stays up for at least 300 ms and which cannot retry.
  const [loaded, setLoaded] = useState<{ Phone: ComponentType } | 'failed' | null>(null);
  useEffect(() => {
    if (!loaded)
      import('./phone').then(
        ({ Phone }) => setLoaded({ Phone }),
        () => setLoaded('failed'),
      );
  }, [loaded]);

  if (loaded === 'failed') return <Crashed onRetry={() => setLoaded(null)} />;
  return loaded ? <loaded.Phone /> : <Loading />;
}

function Waiting(): ReactNode {
  const { common } = useText();
  const openElsewhere = useAppSelector(selectOpenElsewhere);
  return openElsewhere ? <EmptyState icon="browsers-outline" {...common.openElsewhere} /> : <Loading />;
}

export function Gate(): ReactNode {
  const styles = useStyles(shellStyles);
  const { mode, colors } = useTheme();
  const fontsReady = useFontsReady();
  const stage = useAppSelector(selectStage);
  const ready = fontsReady && stage !== 'waiting';
  usePageLanguage();

  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);

  return (
    <View style={styles.page}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      {ready ? (
        <Guarded>{stage === 'phone' ? <LoadedPhone /> : <FirstRunNavigator stage={stage} />}</Guarded>
      ) : (
        <Waiting />
      )}
    </View>
  );
}
