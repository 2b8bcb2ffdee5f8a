import { useIsFocused, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Inert } from '@/components/ui/inert/inert';
import type { StackRoutes } from '@/constants/routes';

import { Guarded } from '../shell/guarded';

export const Stack = createNativeStackNavigator<StackRoutes>();

function ScreenSurround({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const focused = useIsFocused();
  return (
    <Inert when={!focused} takesFocus={navigation.getState()?.type !== 'tab'}>
      <Guarded onBack={navigation.canGoBack() ? navigation.goBack : undefined}>{children}</Guarded>
    </Inert>
  );
}

/** Screens draw their own headers, crash alone, and take no focus while another covers them. */
export const navigatorDefaults = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: PropsWithChildren): ReactElement => (
    <ScreenSurround>{children}</ScreenSurround>
  ),
};
