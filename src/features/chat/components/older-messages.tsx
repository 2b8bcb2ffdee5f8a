import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text/app-text';
import { Button } from '@/components/ui/button/button';
import { useStyles } from '@/hooks/use-styles.hook';
import type { OlderState } from '@/src/domains/mirror/mirror.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { selectOnline } from '@/src/domains/shared/surroundings.slice';
import { useText } from '@/src/i18n/use-text.hook';

import { messageStyles } from './message.styles';

/** Tops a thread whose start is not on this phone. Scrolling loads more by itself; the button is for when that fails. */
export function OlderMessages({ state, onLoad }: { state: OlderState; onLoad(): void }): ReactNode {
  const styles = useStyles(messageStyles);
  const words = useText().chat;
  const online = useAppSelector(selectOnline);
  return (
    <View style={styles.older}>
      {online ? (
        <Button
          look="text"
          label={state === 'failed' ? words.olderFailed : words.older}
          busy={state === 'loading'}
          onPress={onLoad}
        />
      ) : (
        <AppText variant="caption" tone="muted" centered>
          {words.olderOffline}
        </AppText>
      )}
    </View>
  );
}
