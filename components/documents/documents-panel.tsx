import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { Button } from '@/components/primitives/button';
import { RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { Text } from '@/components/primitives/text';
import { useDocumentsPanel } from '@/hooks/documents/use-documents-panel';
import { useIsOffline } from '@/hooks/sync/use-sync-status';
import { useVisibleItems } from '@/hooks/use-visible-items';

import { DocumentRow } from './document-row';
import { UploadRow } from './upload-row';

const LIMITS_HINT = 'PDF or image, up to 25 MB.';

export function DocumentsPanel({ clientId }: { clientId: string }): ReactElement {
  const { documents, uploads, startUpload, retryUpload, cancelUpload, deleteDocument } =
    useDocumentsPanel(clientId);
  const { visibleItems, hiddenCount, showMore } = useVisibleItems(documents);
  const isOffline = useIsOffline();
  const isEmpty = documents.length === 0 && uploads.length === 0;
  const uploadButton = (
    <Button
      label="Upload document"
      icon="add"
      variant="secondary"
      compact={!isEmpty}
      requiresConnection
      onPress={startUpload}
    />
  );

  if (isEmpty) {
    return (
      <EmptyState
        icon="folder-outline"
        title="No documents yet"
        message={`Keep signed contracts, passports and permits here. ${LIMITS_HINT}`}
      >
        {uploadButton}
      </EmptyState>
    );
  }
  return (
    <Section title="Files" count={documents.length} action={uploadButton}>
      <RowGroup>
        {uploads.map((upload) => (
          <UploadRow
            key={upload.id}
            upload={upload}
            onRetry={retryUpload}
            onCancel={cancelUpload}
          />
        ))}
        {visibleItems.map((document) => (
          <DocumentRow key={document.id} document={document} onDelete={deleteDocument} />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button label="Show older documents" variant="outline" onPress={showMore} />
      )}
      <Text variant="caption" color={isOffline ? 'statusWarning' : 'textSecondary'}>
        {isOffline ? 'Documents cannot be opened offline.' : LIMITS_HINT}
      </Text>
    </Section>
  );
}
