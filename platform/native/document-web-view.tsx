import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { DocumentWebViewProps } from '../document-web-view';

const LINK_EXPIRED_STATUS = 410;

/** iOS shows an image as an `<img>`, which a long press could save or drag to another app. */
const DISABLE_IMAGE_MENU_SCRIPT = `
  for (const { style } of document.images) {
    style.pointerEvents = style.webkitTouchCallout = style.webkitUserSelect = 'none';
  }
  true;
`;

function isSameResource(left: URL, right: URL): boolean {
  return left.origin === right.origin && left.pathname === right.pathname;
}

/** Shows `url` and nothing else, without writing to the device's storage. */
export function DocumentWebView({ url, onLoad, onFailure }: DocumentWebViewProps): ReactElement {
  const handleFailure = (): void => onFailure('failed');

  return (
    <WebView
      incognito
      cacheEnabled={false}
      source={{ uri: url }}
      style={styles.webView}
      // A URL outside the whitelist would open in the browser, so the callback filters instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => isSameResource(new URL(request.url), new URL(url))}
      allowsLinkPreview={false}
      suppressMenuItems={['copy', 'share', 'lookup', 'translate']}
      injectedJavaScript={DISABLE_IMAGE_MENU_SCRIPT}
      onLoad={onLoad}
      onHttpError={({ nativeEvent }) =>
        onFailure(nativeEvent.statusCode === LINK_EXPIRED_STATUS ? 'expired' : 'failed')
      }
      onMessage={({ nativeEvent }) =>
        onFailure(nativeEvent.data === 'expired' ? 'expired' : 'failed')
      }
      onError={handleFailure}
      onContentProcessDidTerminate={handleFailure}
      onRenderProcessGone={handleFailure}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
