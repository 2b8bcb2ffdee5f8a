import type { PushGateway } from '@/src/ports/push-gateway.port';

import { createLocalGateway } from './local-gateway';
import type { NoticeDisplay, Respond } from './notice-display.types';

/** Android's browsers grant the permission, yet let no page make a notification. */
const mayNotify = (): boolean =>
  'Notification' in window && Notification.permission === 'granted' && !/Android/.test(navigator.userAgent);

function createBrowserDisplay(respond: Respond): NoticeDisplay {
  const shown = new Map<string, Notification>();
  let releaseLock: (() => void) | undefined;

  const dismiss = async (noticeId: string): Promise<void> => {
    shown.get(noticeId)?.close();
    shown.delete(noticeId);
  };

  return {
    async show(notice, wording) {
      if (!mayNotify()) return;
      // Closed first, since one that is replaced in place alerts nobody.
      await dismiss(notice.id);
      const { title, body } = wording.describe(notice);
      const requireInteraction = notice.kind === 'incoming_call';
      const notification = new Notification(title, { body, tag: notice.id, requireInteraction });
      notification.onclick = () => {
        window.focus();
        void dismiss(notice.id);
        respond({ notice, action: 'open' });
      };
      shown.set(notice.id, notification);
    },
    dismiss,
    dismissAll: () => Promise.all([...shown.keys()].map(dismiss)),
    // Browsers freeze hidden tabs to save energy, but not one that holds a lock.
    async keepAwake(purpose) {
      if (!purpose) {
        releaseLock?.();
        releaseLock = undefined;
      } else if (!releaseLock) {
        const released = new Promise<void>((resolve) => (releaseLock = resolve));
        void navigator.locks.request('longcord-line', { mode: 'shared' }, () => released);
      }
    },
  };
}

export function createPushGateway(): PushGateway {
  return createLocalGateway(createBrowserDisplay);
}
