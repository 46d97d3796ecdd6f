import type { Sharing } from '@/platform/sharing';

export const previewSharing: Sharing = {
  async shareText(title, text) {
    window.prompt(title, text);
  },
  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};
