import type { ReactElement } from 'react';

import type { DocumentWebViewProps } from '@/platform/document-web-view';

/** A cross-origin iframe reports no HTTP status, so a failure shows only inside the page. */
export function PreviewDocumentWebView({ url, onLoad }: DocumentWebViewProps): ReactElement {
  return <iframe title="Document" src={url} style={{ flex: 1, border: 0 }} onLoad={onLoad} />;
}
