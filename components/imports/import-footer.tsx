import { hasNameColumn, MISSING_CHOICE_MESSAGES } from '@openside/domain';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/banner';
import { BottomBar } from '@/components/layout/bottom-bar';
import { Button } from '@/components/primitives/button';
import { ProgressBar } from '@/components/primitives/progress-bar';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import type { ImportScreenState } from '@/hooks/imports/use-import-screen';
import type { UploadStatus } from '@/hooks/imports/use-import-upload';
import { useColors } from '@/hooks/use-theme';
import { formatCount, joinDetails } from '@/utils/format';

function ProgressIndicator({ dryRun, progress }: UploadStatus): ReactElement {
  const colors = useColors();
  if (progress !== null && progress < 1) {
    const percent = Math.floor(progress * 100);
    return (
      <Column fill>
        <Text>{joinDetails('Uploading', `${percent}%`)}</Text>
        <ProgressBar label="Upload progress" percent={percent} />
      </Column>
    );
  }
  const label = dryRun ? 'Reading the file…' : 'Saving the clients…';
  return (
    <Row fill accessible role="progressbar" aria-label={label}>
      <ActivityIndicator color={colors.textPrimary} />
      <Text>{label}</Text>
    </Row>
  );
}

function UploadProgress({
  status,
  onCancel,
}: {
  status: UploadStatus;
  onCancel(): void;
}): ReactElement {
  return (
    <Row gap="md" style={styles.progress}>
      <ProgressIndicator {...status} />
      {/* The server may commit a real run after the request is aborted, so it has no Cancel. */}
      {status.dryRun && <Button label="Cancel" variant="outline" compact onPress={onCancel} />}
    </Row>
  );
}

export function ImportFooter({ state }: { state: ImportScreenState }): ReactElement | null {
  const { step, dryRun, columnMapping, upload } = state;
  if (upload.status) {
    return (
      <BottomBar>
        <UploadProgress status={upload.status} onCancel={upload.resetUpload} />
      </BottomBar>
    );
  }
  if (!dryRun && !upload.errorMessage) return null;
  const needsNameColumn = step === 'columns' && !hasNameColumn(columnMapping);

  return (
    <BottomBar>
      {upload.errorMessage && (
        <Banner tone="error" icon="alert-circle-outline" title={upload.errorMessage} />
      )}
      {needsNameColumn && (
        <Banner
          tone="warning"
          icon="person-outline"
          title={MISSING_CHOICE_MESSAGES.columnMapping}
        />
      )}
      {dryRun && (
        <Row>
          {step !== 'file' && (
            <Button label="Previous" variant="outline" onPress={state.handlePrevious} />
          )}
          {step === 'preview' ? (
            <Button
              label={`Import ${formatCount(dryRun.result.createdCount, 'client')}`}
              fill
              requiresConnection
              disabled={dryRun.result.createdCount === 0}
              onPress={state.handleImport}
            />
          ) : (
            <Button
              label="Continue"
              fill
              requiresConnection
              disabled={needsNameColumn}
              onPress={state.handleContinue}
            />
          )}
        </Row>
      )}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: MIN_TOUCH_SIZE },
});
