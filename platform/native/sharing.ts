import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';

export function createSharing(): Sharing {
  return {
    async shareText(title, text) {
      await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
    },
    async shareFile({ fileName, mimeType, bytes }) {
      const file = new File(Paths.cache, fileName);
      try {
        file.write(bytes);
        await shareAsync(file.uri, { mimeType });
      } finally {
        if (file.exists) file.delete();
      }
    },
  };
}
