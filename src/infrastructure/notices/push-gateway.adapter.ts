import { setNotificationCategoryAsync } from 'expo-notifications';

import type { PushGateway } from '@/src/ports/push-gateway.port';

import { createLocalGateway } from './local-gateway';
import { createPhoneDisplay } from './phone-display';

/** For iOS, where nothing but a call's own audio keeps an app awake. */
export function createPushGateway(): PushGateway {
  return createLocalGateway((respond) => ({
    ...createPhoneDisplay(respond),
    prepare: ({ answer, decline }) =>
      setNotificationCategoryAsync('calls', [
        { identifier: 'answer', buttonTitle: answer, options: { opensAppToForeground: true } },
        {
          identifier: 'decline',
          buttonTitle: decline,
          options: { opensAppToForeground: false, isDestructive: true },
        },
      ]),
  }));
}
