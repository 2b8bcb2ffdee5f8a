import type { ReactNode } from 'react';

import type { Stage } from '@/src/domains/account/account.selectors';
import {
  CameraDeniedScreen,
  LicenseScreen,
  PermissionsScreen,
  ScannerScreen,
  SetupScreen,
} from '@/src/features/onboarding';

import { Frame } from '../shell/frame';
import { NavigationRoot } from './navigation-root';
import { navigatorDefaults, Stack } from './stack';

export function FirstRunNavigator({ stage }: { stage: Stage }): ReactNode {
  return (
    <NavigationRoot>
      <Frame>
        <Stack.Navigator {...navigatorDefaults}>
          {stage === 'license' && <Stack.Screen name="License" component={LicenseScreen} />}
          {stage === 'setup' && (
            <>
              <Stack.Screen name="Setup" component={SetupScreen} />
              <Stack.Screen name="Scanner" component={ScannerScreen} />
              <Stack.Screen name="CameraDenied" component={CameraDeniedScreen} />
            </>
          )}
          {stage === 'permissions' && <Stack.Screen name="Permissions" component={PermissionsScreen} />}
        </Stack.Navigator>
      </Frame>
    </NavigationRoot>
  );
}
