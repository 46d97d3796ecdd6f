export interface PickedFile {
  name: string;
  /** Advisory: null when the file's provider does not report it. */
  sizeBytes: number | null;
  /** Builds a multipart body with `fields` first, then the file as the part `file`. */
  createUploadBody(fields: Record<string, string>): FormData;
  /** Deletes the picker's temporary copy, if it made one. */
  deleteCopy(): void;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. Rejects while another pick is open. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
}
