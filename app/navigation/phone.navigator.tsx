import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useWidth } from '@/hooks/use-width.hook';
import { CallDetailScreen } from '@/src/features/calls';
import { ConversationScreen, NewChatScreen } from '@/src/features/chat';
import { ConferenceEditScreen, ConferenceScreen } from '@/src/features/conferences';
import { ClientImportScreen, ClientScreen, ColleagueScreen } from '@/src/features/contacts';
import { AgreementScreen, NewPasswordScreen } from '@/src/features/onboarding';
import { LineTestScreen, MobileFallbackScreen, SettingsScreen } from '@/src/features/settings';

import { navigatorDefaults, Stack } from './stack';
import { TabsNavigator } from './tabs.navigator';

// "Contained", because a system modal would cover the call screen and toasts.
const SIDE_PANEL: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
};

export function PhoneNavigator(): ReactNode {
  // Decided once, since an open screen cannot change how it is presented. The panel itself follows the width.
  const [wide] = useState(useWidth() !== 'phone' || Platform.OS === 'web');
  return (
    <Stack.Navigator {...navigatorDefaults}>
      <Stack.Screen name="Tabs" component={TabsNavigator} />
      <Stack.Screen name="CallDetail" component={CallDetailScreen} />
      <Stack.Screen name="Colleague" component={ColleagueScreen} />
      <Stack.Screen name="NewChat" component={NewChatScreen} />
      <Stack.Screen
        name="Conversation"
        component={ConversationScreen}
        getId={({ params }) => params.peerId}
      />
      <Stack.Screen name="Conference" component={ConferenceScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="LineTest" component={LineTestScreen} />
      <Stack.Screen name="Agreement" component={AgreementScreen} />
      <Stack.Group screenOptions={wide ? SIDE_PANEL : undefined}>
        <Stack.Screen name="Client" component={ClientScreen} />
        <Stack.Screen name="ClientImport" component={ClientImportScreen} />
        <Stack.Screen name="ConferenceEdit" component={ConferenceEditScreen} />
        <Stack.Screen name="MobileFallback" component={MobileFallbackScreen} />
        <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
