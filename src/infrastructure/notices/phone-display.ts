import * as Notifications from 'expo-notifications';

import type { DeviceNotice, NoticeWording } from '@/src/ports/push-gateway.port';

import { packNotice, unpackResponse } from './notice-data';
import type { NoticeDisplay, Respond } from './notice-display.types';

function channelOf({ kind }: DeviceNotice): keyof NoticeWording['channels'] {
  if (kind === 'incoming_call') return 'calls';
  // A refused line misses every call, and the line's own channel is a silent one.
  if (kind === 'missed_call' || kind === 'line_refused') return 'missedCalls';
  return kind === 'message' ? 'messages' : 'conferences';
}

async function post(notice: DeviceNotice, wording: NoticeWording, at?: number): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  const channelId = channelOf(notice);
  await Notifications.cancelScheduledNotificationAsync(notice.id);
  await Notifications.scheduleNotificationAsync({
    identifier: notice.id,
    content: {
      ...wording.describe(notice),
      data: packNotice(notice),
      sound: true,
      categoryIdentifier: channelId,
    },
    trigger: at
      ? { channelId, type: Notifications.SchedulableTriggerInputTypes.DATE, date: at }
      : { channelId },
  });
}

/** Notices through expo-notifications, as far as Android and iOS show them alike. */
export function createPhoneDisplay(respond: Respond): NoticeDisplay {
  const receive = (tap: Notifications.NotificationResponse | null): void => {
    if (!tap) return;
    Notifications.clearLastNotificationResponse();
    const response = unpackResponse(tap.notification.request.content.data, tap.actionIdentifier);
    if (response) respond(response);
  };
  Notifications.addNotificationResponseReceivedListener(receive);
  // The tap that started the app came before any listener.
  receive(Notifications.getLastNotificationResponse());

  // Whether a notice is worth showing while the app is on screen was decided before it came here.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    show: post,
    schedule: post,
    dismiss: (noticeId) =>
      Promise.all([
        Notifications.cancelScheduledNotificationAsync(noticeId),
        Notifications.dismissNotificationAsync(noticeId),
      ]),
    dismissAll: () =>
      Promise.all([
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]),
  };
}
