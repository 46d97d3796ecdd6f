const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns `48 KB` or `2.5 MB`, in the binary units of the 25 MB upload limit. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.max(1, Math.round(sizeBytes / KILOBYTE));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
