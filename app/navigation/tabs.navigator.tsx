import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabRoutes } from '@/constants/routes';
import { useWidth } from '@/hooks/use-width.hook';
import { CallsScreen } from '@/src/features/calls';
import { ChatScreen } from '@/src/features/chat';
import { ConferencesScreen } from '@/src/features/conferences';
import { ContactsScreen } from '@/src/features/contacts';
import { KeypadScreen } from '@/src/features/keypad';

import { AppBar } from '../shell/app-bar';
import { navigatorDefaults } from './stack';
import { TabBar } from './tab-bar';
import { useOpenings } from './use-openings.hook';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabsNavigator(): ReactNode {
  const tabBarPosition = useWidth() === 'phone' ? 'bottom' : 'left';
  useOpenings();
  return (
    <>
      <AppBar />
      <Tabs.Navigator
        {...navigatorDefaults}
        screenOptions={{ ...navigatorDefaults.screenOptions, tabBarPosition }}
        tabBar={(bar) => <TabBar {...bar} />}
      >
        <Tabs.Screen name="Keypad" component={KeypadScreen} />
        <Tabs.Screen name="Calls" component={CallsScreen} />
        <Tabs.Screen name="Contacts" component={ContactsScreen} />
        <Tabs.Screen name="Chat" component={ChatScreen} />
        <Tabs.Screen name="Conferences" component={ConferencesScreen} />
      </Tabs.Navigator>
    </>
  );
}
