import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker, PickedFile } from '../document-picker';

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
    deleteCopy() {
      // Android returns the provider's content:// URI, which is the user's original.
      if (!uri.startsWith('file://')) return;
      try {
        new File(uri).delete();
      } catch {
        // The copy is in the iOS temporary directory, which the system also purges.
      }
    },
  };
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
    return assets?.[0] ? toPickedFile(assets[0]) : null;
  },
};
