import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/platform/document-picker';

export const previewDocumentPicker: DocumentPicker = {
  async pickFile(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      createUploadBody(fields) {
        const body = new FormData();
        for (const [name, value] of Object.entries({ ...fields, file })) body.append(name, value);
        return body;
      },
      deleteCopy: () => {},
    };
  },
};
