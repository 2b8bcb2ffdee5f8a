import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/src/ports/device.port';

export function createSharing(): Sharing {
  return {
    async shareText(message) {
      await Share.share({ message });
      return 'shared';
    },
    async shareFile({ name, mimeType, content }) {
      // The name may come from a title that someone typed, and becomes part of a path.
      const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
