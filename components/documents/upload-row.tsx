import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/primitives/button';
import { IconTile } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { Row } from '@/components/primitives/stack';
import { RADII, SPACING } from '@/constants/theme';
import type { UploadItem } from '@/hooks/documents/use-documents-panel';
import { useColors } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/format';

function ProgressBar({ percent }: { percent: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Upload progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.borderDefault }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.statusInfo }]} />
    </View>
  );
}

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
      {percent !== null && <ProgressBar percent={percent} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // Aligns the buttons with the actions button of a DocumentRow.
  actions: { marginRight: -SPACING.sm },
  track: { height: 4, marginTop: SPACING.xs, borderRadius: RADII.pill, overflow: 'hidden' },
  bar: { flex: 1 },
});
