import type { ReactElement } from 'react';

import type { DocumentWebViewProps } from '@/platform/document-web-view';

export function PreviewDocumentWebView({ url }: DocumentWebViewProps): ReactElement {
  return <iframe title="Document" src={url} style={{ flex: 1, border: 0 }} />;
}
