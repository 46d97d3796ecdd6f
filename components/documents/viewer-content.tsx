import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, ErrorState } from '@/components/feedback/empty-state';
import { Button } from '@/components/primitives/button';
import { Divider } from '@/components/primitives/list-row';
import { Column } from '@/components/primitives/stack';
import { type DocumentViewerModel, getWebViewUrl } from '@/hooks/documents/use-document-viewer';
import { useAdapters } from '@/hooks/use-services';
import { useColors } from '@/hooks/use-theme';
import type { DocumentWebViewProps } from '@/platform/document-web-view';

function LoadingIndicator(): ReactElement {
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label="Opening document"
      size="large"
      color={useColors().textSecondary}
      style={[StyleSheet.absoluteFill, styles.indicator]}
    />
  );
}

function DocumentFrame(props: Omit<DocumentWebViewProps, 'onLoad'>): ReactElement {
  const { DocumentWebView } = useAdapters();
  const { bottom } = useSafeAreaInsets();
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <Column fill style={{ paddingBottom: bottom }}>
      <Divider />
      <DocumentWebView {...props} onLoad={() => setIsLoaded(true)} />
      {!isLoaded && <LoadingIndicator />}
    </Column>
  );
}

interface ViewerContentProps {
  viewer: DocumentViewerModel;
}

/** The WebView is mounted only while the link is valid, so expiry also discards its bytes. */
export function ViewerContent({ viewer }: ViewerContentProps): ReactElement {
  const { state, reloadCount, handleReopen, handleFailure } = viewer;

  switch (state.status) {
    case 'requesting':
      return (
        <Column fill>
          <LoadingIndicator />
        </Column>
      );
    case 'open':
      return (
        <DocumentFrame
          key={reloadCount}
          url={getWebViewUrl(state.link)}
          onFailure={handleFailure}
        />
      );
    case 'expired':
      return (
        <EmptyState
          icon="time-outline"
          tone="warning"
          title={state.message}
          message="A link works for 5 minutes, so that your clients’ documents stay private."
        >
          <Button label="Reopen" requiresConnection onPress={handleReopen} />
        </EmptyState>
      );
    case 'failed':
      return (
        <ErrorState
          title="The document did not open"
          message={state.message}
          onRetry={handleReopen}
        />
      );
  }
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
