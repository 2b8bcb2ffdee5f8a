import { getPermissionsAsync } from 'expo-notifications';
import notifee, { AndroidCategory, AndroidVisibility, EventType, type Event } from 'react-native-notify-kit';

import { TIMING } from '@/contracts/limits';

import { packNotice, unpackResponse } from '../notice-data';
import type { NoticeDisplay, Respond } from '../notice-display.types';
import { asPlainText, LASTING_NOTIFICATION, OPEN_APP } from './notification-parts';

/** An incoming call: the whole screen on a locked phone, and a banner with two buttons on one in use. */
export function createCallNotification(respond: Respond): NoticeDisplay {
  const receive = ({ notification, pressAction }: Event['detail']): void => {
    const response = unpackResponse(notification?.data, pressAction?.id);
    if (response) respond(response);
  };
  const onEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) receive(detail);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  void notifee.getInitialNotification().then((press) => press && receive(press));

  return {
    async show(notice, wording) {
      if (!(await getPermissionsAsync()).granted) return;
      await notifee.displayNotification({
        id: notice.id,
        ...asPlainText(wording.describe(notice)),
        data: packNotice(notice),
        android: {
          ...LASTING_NOTIFICATION,
          channelId: 'calls',
          category: AndroidCategory.CALL,
          visibility: AndroidVisibility.PUBLIC,
          fullScreenAction: OPEN_APP,
          // So that a killed app leaves no ghost call behind.
          timeoutAfter: TIMING.ringMs,
          actions: [
            { title: wording.decline, pressAction: { id: 'decline' } },
            // Android gives the microphone only to an app that is on screen.
            { title: wording.answer, pressAction: { ...OPEN_APP, id: 'answer' } },
          ],
        },
      });
    },
    dismiss: (noticeId) => notifee.cancelDisplayedNotification(noticeId),
    dismissAll: () => notifee.cancelDisplayedNotifications(),
  };
}
