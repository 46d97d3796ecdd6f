import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/primitives/button';
import { IconTile } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { ProgressBar } from '@/components/primitives/progress-bar';
import { Row } from '@/components/primitives/stack';
import { SPACING } from '@/constants/theme';
import type { UploadItem } from '@/hooks/documents/use-documents-panel';
import { useColors } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/format';

interface UploadRowProps {
  upload: UploadItem;
  onRetry(id: string): void;
  onCancel(id: string): void;
}

export function UploadRow({ upload, onRetry, onCancel }: UploadRowProps): ReactElement {
  const { id, title, progress, hasFailed } = upload;
  const colors = useColors();
  const percent = progress === null ? null : Math.floor(progress * 100);
  const cancelButton = (
    <IconButton label="Cancel upload" icon="close" variant="plain" onPress={() => onCancel(id)} />
  );

  if (hasFailed) {
    return (
      <ListRow
        title={title}
        subtitle="Not uploaded"
        leading={<IconTile name="alert-circle-outline" tone="error" />}
        trailing={
          <Row gap="none" style={styles.actions}>
            <IconButton
              label="Upload again"
              icon="refresh"
              requiresConnection
              onPress={() => onRetry(id)}
            />
            {cancelButton}
          </Row>
        }
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={joinDetails('Uploading', percent !== null && `${percent}%`)}
      leading={<IconTile name="cloud-upload-outline" tone="info" />}
      trailing={
        <Row gap="none" style={styles.actions}>
          {percent === null && <ActivityIndicator color={colors.statusInfo} />}
          {cancelButton}
        </Row>
      }
    >
      {percent !== null && <ProgressBar label="Upload progress" percent={percent} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // Aligns the buttons with the actions button of a DocumentRow.
  actions: { marginRight: -SPACING.sm },
});
