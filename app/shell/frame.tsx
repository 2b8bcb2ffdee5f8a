import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text/app-text';
import { Icon } from '@/components/ui/icon/icon';
import { useStyles } from '@/hooks/use-styles.hook';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { selectOnline } from '@/src/domains/shared/surroundings.slice';
import { useText } from '@/src/i18n/use-text.hook';

import { shellStyles } from './shell.styles';

/** What surrounds a navigator: the safe area, and the strips that stay on top of every screen. */
export function Frame({ strip, children }: PropsWithChildren<{ strip?: ReactNode }>): ReactNode {
  const styles = useStyles(shellStyles);
  const { common } = useText();
  const online = useAppSelector(selectOnline);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.chrome}>
      {strip}
      {!online && (
        <View role="status" aria-live="polite" style={styles.offline}>
          <Icon name="cloud-offline" size={16} tone="onFill" />
          <AppText variant="tag" tone="onFill">
            {common.noInternet}
          </AppText>
        </View>
      )}
      {children}
    </SafeAreaView>
  );
}
