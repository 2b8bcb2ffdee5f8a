import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useDialogs } from '@/components/ui/dialog/dialog-host';
import { Inert } from '@/components/ui/inert/inert';
import { useStyles } from '@/hooks/use-styles.hook';
import { selectPermissions } from '@/src/domains/account/permissions.slice';
import { selectCallScreenShown } from '@/src/domains/calling/calling.selectors';
import { useAppSelector } from '@/src/domains/shared/components/use-store.hook';
import { CallBar, CallOverlay } from '@/src/features/calls';
import { MicrophoneSheet } from '@/src/features/settings';

import { NavigationRoot } from '../navigation/navigation-root';
import { PhoneNavigator } from '../navigation/phone.navigator';
import { Frame } from './frame';
import { shellStyles } from './shell.styles';

/** Apart from Phone, so that a call's start does not draw the screens under it again. */
function Coverable({ children }: PropsWithChildren): ReactNode {
  const dialogs = useDialogs();
  const callShown = useAppSelector(selectCallScreenShown);
  const blocked = useAppSelector(selectPermissions).microphone !== 'granted';
  const covered = callShown || blocked;

  useEffect(() => {
    // A dialog or the keyboard would hide Answer, and no question outlives a sign-out.
    if (!covered) return dialogs.dismiss;
    Keyboard.dismiss();
  }, [covered, dialogs]);

  return (
    <>
      <Inert when={covered}>{children}</Inert>
      {callShown && <StatusBar style="light" />}
      {blocked && !callShown && <MicrophoneSheet />}
    </>
  );
}

/** The signed-in app. */
export function Phone(): ReactNode {
  const styles = useStyles(shellStyles);
  return (
    <GestureHandlerRootView style={styles.page}>
      <NavigationRoot>
        <Coverable>
          <Frame strip={<CallBar />}>
            <PhoneNavigator />
          </Frame>
        </Coverable>
        <CallOverlay />
      </NavigationRoot>
    </GestureHandlerRootView>
  );
}
