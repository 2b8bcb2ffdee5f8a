import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text/app-text';
import { Button } from '@/components/ui/button/button';
import { IconTile } from '@/components/ui/icon-tile/icon-tile';
import { useFocusArea } from '@/hooks/use-focus-area.hook';
import { useStyles } from '@/hooks/use-styles.hook';
import { PermissionButton } from '@/src/domains/account/components/permission-button';
import { SystemSettingsButton } from '@/src/domains/account/components/system-settings-button';
import { selectPermissions } from '@/src/domains/account/permissions.slice';
import { callEmergencyServices } from '@/src/domains/calling/calling.service';
import { useAppDispatch, useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { useText } from '@/src/i18n/use-text.hook';

import { microphoneSheetStyles } from './microphone-sheet.styles';

/** Blocks the app while the microphone is revoked. It has no way to close. */
export function MicrophoneSheet(): ReactNode {
  const styles = useStyles(microphoneSheetStyles);
  const words = useText().onboarding.microphoneSheet;
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const area = useFocusArea();
  const canAsk = useAppSelector(selectPermissions).microphone !== 'denied';

  return (
    <View ref={area} role="alertdialog" aria-modal aria-label={words.title} style={styles.scrim}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        handleComponent={null}
        backgroundComponent={null}
        enableContentPanningGesture={false}
      >
        <BottomSheetScrollView contentContainerStyle={styles.content}>
          <View style={styles.words}>
            <IconTile icon="mic-off" accent="red" />
            <AppText role="heading" variant="heading" centered>
              {words.title}
            </AppText>
            <AppText tone="muted" centered>
              {words.body}
            </AppText>
          </View>
          {canAsk && <PermissionButton kind="microphone" />}
          <SystemSettingsButton look={canAsk ? 'outline' : 'solid'} />
          <Button
            look="outline"
            accent="red"
            icon="medkit-outline"
            label={words.emergency}
            onPress={() => dispatch(callEmergencyServices())}
            style={{ marginBottom: insets.bottom }}
          />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
