import { setStringAsync } from 'expo-clipboard';

import { Failure } from '@/contracts/failures';
import type { Sharing } from '@/src/ports/device.port';

export function createSharing(): Sharing {
  return {
    async shareText(text) {
      if (!navigator.canShare?.({ text })) {
        if (!(await setStringAsync(text))) throw new Failure('denied');
        return 'copied';
      }
      await navigator.share({ text }).catch((error: DOMException) => {
        const closedByUser = error.name === 'AbortError';
        if (!closedByUser) throw error;
      });
      return 'shared';
    },
    async shareFile({ name, mimeType, content }) {
      const href = `data:${mimeType};charset=utf-8,${encodeURIComponent(content)}`;
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    forgetFiles: async () => undefined,
  };
}
