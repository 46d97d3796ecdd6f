export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Sharing {
  shareText(title: string, text: string): Promise<void>;
  /** Offers the file in the system share sheet, then deletes its temporary copy. */
  shareFile(file: SharedFile): Promise<void>;
}
