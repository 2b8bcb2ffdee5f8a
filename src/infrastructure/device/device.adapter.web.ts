import type { Device } from '@/src/ports/device.port';
import type { Listener } from '@/src/ports/subscription';

import { createCommonDevice } from './common-device';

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
  window.addEventListener('hashchange', () => {
    const link = takeLink();
    if (link) linkListeners.forEach((listener) => listener(link));
  });

  return {
    ...createCommonDevice(),
    platform: 'web',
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
