import type { ReactElement } from 'react';

import { ViewerContent } from '@/components/documents/viewer-content';
import { DeletedState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { IconButton } from '@/components/primitives/button';
import { useDocumentViewer } from '@/hooks/documents/use-document-viewer';
import type { StackScreenProps } from '@/navigation/param-lists';
import { formatCount } from '@/utils/format';

export function DocumentViewerScreen({
  route,
  navigation,
}: StackScreenProps<'DocumentViewer'>): ReactElement {
  const viewer = useDocumentViewer(route.params.documentId);
  const { document, state } = viewer;
  const isOpen = document !== undefined && state.status === 'open';

  return (
    <Screen
      title={document?.title ?? 'Document'}
      subtitle={
        isOpen ? `Link expires in ${formatCount(state.remainingMinutes, 'minute')}` : undefined
      }
      onBack={navigation.goBack}
      actions={
        isOpen && (
          <IconButton
            label="Reload"
            icon="refresh"
            requiresConnection
            onPress={viewer.handleReload}
          />
        )
      }
    >
      {document ? <ViewerContent viewer={viewer} /> : <DeletedState noun="document" />}
    </Screen>
  );
}
