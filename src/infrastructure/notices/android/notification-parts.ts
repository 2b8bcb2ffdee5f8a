import type { NotificationAndroid } from 'react-native-notify-kit';

export const OPEN_APP = { id: 'open', launchActivity: 'default' };

export const LASTING_NOTIFICATION: NotificationAndroid = {
  // The drawable that expo-notifications' config plugin makes.
  smallIcon: 'notification_icon',
  pressAction: OPEN_APP,
  ongoing: true,
  autoCancel: false,
};

const escapeHtml = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** notify-kit reads words as HTML, and a caller chooses their own name. */
export function asPlainText({ title, body }: Record<'title' | 'body', string>): Record<string, string> {
  return { title: escapeHtml(title), body: escapeHtml(body) };
}
