import type { Permissions, PermissionState } from '@/src/ports/device.port';

const KINDS = ['microphone', 'camera', 'notifications'] as const;
type BrowserKind = (typeof KINDS)[number];

const STATES = { granted: 'granted', denied: 'denied', prompt: 'undecided' } as const;

/** Null in a browser that cannot tell of this permission. */
const statusOf = (name: BrowserKind): Promise<PermissionStatus | null> =>
  navigator.permissions.query({ name }).catch(() => null);

const isOffered = (kind: BrowserKind): boolean =>
  kind === 'notifications' ? 'Notification' in window : 'mediaDevices' in navigator;

/** A browser asks only when the device is opened. */
async function openBriefly(devices: MediaStreamConstraints): Promise<PermissionState> {
  try {
    (await navigator.mediaDevices.getUserMedia(devices)).getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    const missingOrBusy = ['NotFoundError', 'NotReadableError'].includes((error as DOMException).name);
    return missingOrBusy ? 'unavailable' : 'denied';
  }
}

export function createPermissions(): Permissions {
  // After a one-time answer, Safari and Firefox go on saying that they would ask.
  const answers = new Map<BrowserKind, PermissionState>();

  const check: Permissions['check'] = async (kind) => {
    if (kind === 'contacts' || !isOffered(kind)) return 'unavailable';
    const state = STATES[(await statusOf(kind))?.state ?? 'prompt'];
    return state === 'undecided' ? (answers.get(kind) ?? state) : state;
  };

  return {
    check,
    async request(kind) {
      const state = await check(kind);
      if (kind === 'contacts' || !isOffered(kind) || state === 'granted') return state;
      if (kind === 'notifications') return Notification.requestPermission().then(() => check(kind));
      const answer = await openBriefly({ audio: kind === 'microphone', video: kind === 'camera' });
      answers.set(kind, answer);
      return answer;
    },
    openSettings: async () => false,
    onChange(listener) {
      const listening = new AbortController();
      const { signal } = listening;
      document.addEventListener('visibilitychange', listener, { signal });
      KINDS.forEach(async (kind) => {
        const forgetAnswer = (): void => {
          answers.delete(kind);
          listener();
        };
        (await statusOf(kind))?.addEventListener('change', forgetAnswer, { signal });
      });
      return () => listening.abort();
    },
  };
}
