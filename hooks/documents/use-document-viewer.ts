import type { ClientDocument, DocumentLink } from '@openside/domain';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DocumentLoadFailure } from '@/platform/document-web-view';
import type { ViewerState } from '@/services/documents/document-viewer';

import { useRecord } from '../use-replica';
import { useServices } from '../use-services';

export interface DocumentViewerModel {
  /** Undefined when it has been deleted. */
  document: ClientDocument | undefined;
  state: ViewerState;
  reloadCount: number;
  /** Loads the same link again, without extending it. */
  handleReload(): void;
  /** Requests a new link. */
  handleReopen(): Promise<void>;
  handleFailure(failure: DocumentLoadFailure): void;
}

/** Only iOS renders the bytes. Android's WebView would save them to the public Downloads directory. */
export function getWebViewUrl({ url, viewerUrl }: DocumentLink): string {
  return Platform.OS === 'ios' ? url : viewerUrl;
}

export function useDocumentViewer(documentId: string): DocumentViewerModel {
  const { documents } = useServices();
  const viewer = useMemo(() => documents.createViewer(documentId), [documents, documentId]);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    void viewer.requestLink();
    return viewer.watchExpiry();
  }, [viewer]);

  return {
    document: useRecord('documents', documentId),
    // The store publishes after every expiry check, but its values change once a minute.
    state: useStore(
      viewer.store,
      useShallow((state) => state),
    ),
    reloadCount,
    handleReload() {
      viewer.checkExpiry();
      setReloadCount(reloadCount + 1);
    },
    handleReopen: viewer.requestLink,
    handleFailure: viewer.reportFailure,
  };
}
