import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/src/ports/device.port';

/** A file stays after its sheet has closed, since the app that takes it may read it later. */
const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

export function createSharing(): Sharing {
  return {
    async shareText(message) {
      await Share.share({ message });
      return 'shared';
    },
    async shareFile({ name, mimeType, content }) {
      // The name becomes part of a path.
      const file = new File(sharedFolder(), name.replace(/[^\w.-]+/g, '-'));
      file.create({ overwrite: true, intermediates: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    async forgetFiles() {
      const folder = sharedFolder();
      if (folder.exists) folder.delete();
    },
  };
}
