import notifee, { AndroidImportance } from 'react-native-notify-kit';

import type { NoticeWording, PushGateway } from '@/src/ports/push-gateway.port';

import { createCallNotification } from './android/call-notification';
import { createStandbyService } from './android/standby-service';
import { createLocalGateway } from './local-gateway';
import { createPhoneDisplay } from './phone-display';

function createChannels({ channels }: NoticeWording): Promise<void> {
  const { HIGH, DEFAULT, LOW } = AndroidImportance;
  return notifee.createChannels([
    // Silent, since the app plays the ringtone itself.
    { id: 'calls', name: channels.calls, importance: HIGH, vibration: false },
    { id: 'missedCalls', name: channels.missedCalls, importance: DEFAULT, vibration: false },
    { id: 'messages', name: channels.messages, importance: HIGH, sound: 'default' },
    { id: 'conferences', name: channels.conferences, importance: HIGH, sound: 'default' },
    { id: 'line', name: channels.line, importance: LOW, vibration: false, badge: false },
  ]);
}

/** expo-notifications has neither full-screen notifications nor a foreground service, so notify-kit adds them. */
export function createPushGateway(): PushGateway {
  return createLocalGateway((respond) => {
    const phone = createPhoneDisplay(respond);
    const call = createCallNotification(respond);
    return {
      ...phone,
      prepare: createChannels,
      show: (notice, wording) => (notice.kind === 'incoming_call' ? call : phone).show(notice, wording),
      dismiss: (noticeId) => Promise.all([call.dismiss(noticeId), phone.dismiss(noticeId)]),
      dismissAll: () => Promise.all([call.dismissAll(), phone.dismissAll()]),
      keepAwake: createStandbyService(),
    };
  });
}
