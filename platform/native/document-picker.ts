import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker, PickedFile } from '../document-picker';
import { deleteTemporaryEntry, resetCacheDirectory } from './cache-directory';

declare global {
  interface FormData {
    /** React Native streams such a part from `uri`. */
    append(name: string, part: { uri: string; name: string; type: string }): void;
  }
}

function toPickedFile({ uri, name, size, mimeType }: DocumentPickerAsset): PickedFile {
  return {
    name,
    // iOS reports an unknown size as 0, Android as null.
    sizeBytes: size || null,
    createUploadBody(fields) {
      const body = new FormData();
      for (const [fieldName, value] of Object.entries(fields)) body.append(fieldName, value);
      // Android fails a file part that has no type.
      body.append('file', { uri, name, type: mimeType ?? 'application/octet-stream' });
      return body;
    },
    deleteCopy: () => deleteTemporaryEntry(new File(uri)),
  };
}

export function createDocumentPicker(): DocumentPicker {
  // expo-document-picker writes its copies to this directory and never deletes them.
  resetCacheDirectory('DocumentPicker');

  return {
    async pickFile(mimeTypes) {
      // React Native on Android takes Content-Length from `InputStream.available()`, which is wrong
      // for a streamed content:// URI. On iOS the system has already made a temporary copy.
      const copyToCacheDirectory = Platform.OS === 'android';
      const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory });
      return assets?.[0] ? toPickedFile(assets[0]) : null;
    },
  };
}
