import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentWebViewProps } from '../document-web-view';

export function DocumentWebView({ url, onHttpError }: DocumentWebViewProps): ReactElement {
  return (
    <WebView
      incognito
      cacheEnabled={false}
      source={{ uri: url }}
      onHttpError={({ nativeEvent }) => onHttpError(nativeEvent.statusCode)}
    />
  );
}
