import NodeFormData from 'form-data';

export function createFakeDocumentPicker() {
  const picker = {
    /** `{ name, bytes }` of the file that the user picks; null cancels. */
    nextFile: null,
    deletedCopyCount: 0,
    async pickFile() {
      if (!picker.nextFile) return null;
      const { name, bytes, sizeBytes = bytes.length } = picker.nextFile;
      return {
        name,
        sizeBytes,
        createUploadBody(fields) {
          const body = new NodeFormData();
          for (const [fieldName, value] of Object.entries(fields)) body.append(fieldName, value);
          // React Native percent-encodes the file name.
          body.append('file', bytes, encodeURIComponent(name));
          return body;
        },
        deleteCopy: () => void (picker.deletedCopyCount += 1),
      };
    },
  };
  return picker;
}
