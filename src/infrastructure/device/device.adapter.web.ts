import type { Device } from '@/src/ports/device.port';
import type { Listener } from '@/src/ports/subscription';

import { createCommonDevice } from './common-device';

const RUNNING_TAB = 'longcord-running-tab';

/** Holds the lock until the tab closes. False when it is taken and was not to be waited for. */
function becomeRunningTab(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const hold = (lock: Lock | null): Promise<never> | null => {
      resolve(lock !== null);
      return lock && new Promise(() => undefined);
    };
    navigator.locks.request(RUNNING_TAB, options, hold).catch(reject);
  });
}

/** Clears the fragment, so that a setup code stays out of the history, bookmarks and the next reload. */
function takeLink(): string | null {
  const { href, hash, pathname, search } = location;
  if (!hash) return null;
  history.replaceState(history.state, '', pathname + search);
  // public/manifest.json has the browser pass a `tel:` link this way.
  return new URLSearchParams(hash.slice(1)).get('link') ?? href;
}

export function createDevice(): Device {
  const openingLink = takeLink();
  const linkListeners = new Set<Listener<string>>();
  const reportLink = (link: string | null): void => {
    if (link) linkListeners.forEach((listener) => listener(link));
  };
  const otherTabs = new BroadcastChannel(RUNNING_TAB);
  otherTabs.addEventListener('message', ({ data }) => reportLink(data));
  window.addEventListener('hashchange', () => reportLink(takeLink()));

  return {
    ...createCommonDevice(),
    platform: 'web',
    async runAlone(onWait) {
      if (await becomeRunningTab({ ifAvailable: true })) return;
      // A browser opens every link in a new tab, and it is the running one that can follow it.
      otherTabs.postMessage(openingLink);
      onWait();
      await becomeRunningTab({});
    },
    async openDialler(number) {
      // A page never learns whether a `tel:` link led anywhere, so only a phone is trusted with one.
      const isPhone = /iPhone|Android.+Mobile/.test(navigator.userAgent);
      if (isPhone) window.open(`tel:${number}`, '_self');
      return isPhone;
    },
    showOverLockScreen: () => undefined,
    onNetwork(listener) {
      const listening = new AbortController();
      const { signal } = listening;
      const report = (): void => listener(navigator.onLine);
      window.addEventListener('online', report, { signal });
      window.addEventListener('offline', report, { signal });
      // Only Chromium tells of one network giving way to another.
      (navigator as { connection?: EventTarget }).connection?.addEventListener('change', report, { signal });
      report();
      return () => listening.abort();
    },
    onLink(listener) {
      if (openingLink) listener(openingLink);
      linkListeners.add(listener);
      return () => void linkListeners.delete(listener);
    },
  };
}
