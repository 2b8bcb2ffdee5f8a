import { AppState } from 'react-native';

import { DAY_MS, SECOND_MS } from '@/contracts/limits';
import type { NoticeResponse, NoticeWording, PushGateway } from '@/src/ports/push-gateway.port';

import type { AwakePurpose, NoticeDisplay, Respond } from './notice-display.types';

/** A running app shows a timed notice itself, since Android's alarms may be an hour late. They are the fallback. */
const FALLBACK_DELAY_MS = 5 * SECOND_MS;

/** A PushGateway with no vendor behind it: the app hears of things itself, and the system only shows them. */
export function createLocalGateway(createDisplay: (respond: Respond) => NoticeDisplay): PushGateway {
  const listeners = new Set<Respond>();
  const unheard: NoticeResponse[] = [];
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  let registered = false;
  let purpose: AwakePurpose = null;
  let wording: NoticeWording;
  let begin: (value: unknown) => void;
  let lastStep = new Promise((resolve) => (begin = resolve));

  const display = createDisplay((response) => {
    if (listeners.size === 0) unheard.push(response);
    listeners.forEach((listener) => listener(response));
  });

  /** Steps wait for the wording and for each other, so that a dismissal never overtakes its notice. */
  const inTurn = async (step: () => unknown): Promise<void> => {
    const done = lastStep.then(step);
    lastStep = Promise.allSettled([done]);
    await done;
  };
  const applyPurpose = (): Promise<void> => inTurn(() => display.keepAwake?.(purpose, wording));
  const clearTimer = (noticeId: string): void => {
    clearTimeout(timers.get(noticeId));
    timers.delete(noticeId);
  };

  // Android grants some ways of staying awake only to an app that is on screen.
  AppState.addEventListener('change', (state) => state === 'active' && void applyPurpose());

  const gateway: PushGateway = {
    async registerToken() {
      registered = true;
    },
    async unregisterToken() {
      registered = false;
      unheard.length = 0;
      [...timers.keys()].forEach(clearTimer);
      await Promise.all([gateway.keepAwake(null), inTurn(() => display.dismissAll())]);
    },
    setWording(given) {
      wording = given;
      begin(Promise.allSettled([display.prepare?.(given)]));
      void applyPurpose();
    },
    async show(notice, at = 0) {
      if (!registered) return;
      clearTimer(notice.id);
      const wait = at - Date.now();
      if (wait <= 0) return inTurn(() => display.show(notice, wording));
      // A timer of more than 24 days would fire at once.
      const timer = setTimeout(() => void gateway.show(notice, at), Math.min(wait, DAY_MS));
      timers.set(notice.id, timer);
      return inTurn(() => display.schedule?.(notice, wording, at + FALLBACK_DELAY_MS));
    },
    dismiss(noticeId) {
      clearTimer(noticeId);
      return inTurn(() => display.dismiss(noticeId));
    },
    keepAwake(given) {
      purpose = given;
      return applyPurpose();
    },
    onResponse(listener) {
      listeners.add(listener);
      unheard.splice(0).forEach((response) => listener(response));
      return () => void listeners.delete(listener);
    },
  };
  return gateway;
}
