import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { Sharing } from '../sharing';
import { deleteTemporaryEntry, resetCacheDirectory } from './cache-directory';

/**
 * On Android `shareAsync` resolves when the chooser's activity returns, and the receiving app may
 * open the file later. On iOS it resolves after the receiving activity has finished.
 */
const ANDROID_DELETION_DELAY_MS = 10 * 60_000;

export function createSharing(): Sharing {
  const sharedDirectory = resetCacheDirectory('shared-files');

  return {
    async shareText(title, text) {
      await Share.share({ title, message: text }, { subject: title, dialogTitle: title });
    },
    async shareFile({ fileName, mimeType, bytes }) {
      // One directory per call, so that a delayed deletion spares a later file of the same name.
      const directory = new Directory(sharedDirectory, String(Date.now()));
      try {
        directory.create({ intermediates: true, idempotent: true });
        const file = new File(directory, fileName);
        file.write(bytes);
        await shareAsync(file.uri, { mimeType });
      } finally {
        if (Platform.OS === 'android') {
          setTimeout(() => deleteTemporaryEntry(directory), ANDROID_DELETION_DELAY_MS);
        } else {
          deleteTemporaryEntry(directory);
        }
      }
    },
  };
}
