import { emit, phone } from './phone';
import { runHeadlessTask } from './react-native-modules';

const BODY = 'expo.modules.notifications.actions.DEFAULT';
const NOTIFY_KIT_EVENTS = { press: 1, actionPress: 2 };

const expoTap = (content, actionIdentifier = BODY) => ({
  actionIdentifier,
  notification: { request: { content } },
});

function notifyKitPress(notification, button?: string) {
  const { actions, pressAction } = notification.android;
  const pressed = actions.find((action) => action.pressAction.id === button);
  return { notification, pressAction: button ? pressed.pressAction : pressAction };
}

/** Taps a notification, or one of its buttons, while the app runs off screen. */
export async function tap(notification, button?: string) {
  if (!notification.android) return emit('onDidReceiveNotificationResponse', expoTap(notification, button));
  await runHeadlessTask('app.notifee.notification-event', {
    type: button ? NOTIFY_KIT_EVENTS.actionPress : NOTIFY_KIT_EVENTS.press,
    detail: notifyKitPress(notification, button),
  });
}

/** The same tap with the app closed: the next gateway starts because of it. */
export function launchBy(notification, button?: string) {
  if (notification.android) phone.launchPress = notifyKitPress(notification, button);
  else phone.launchTap = expoTap(notification, button);
}
