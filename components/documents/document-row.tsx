import {
  type ClientDocument,
  formatDate,
  getDocumentFormatName,
  PDF_MIME_TYPE,
  toCalendarDate,
} from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/primitives/action-sheet';
import { IconButton } from '@/components/primitives/button';
import { IconTile } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { SPACING } from '@/constants/theme';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRecord } from '@/hooks/use-replica';
import { joinDetails } from '@/utils/format';
import { formatFileSize } from '@/utils/format-file-size';

interface DocumentRowProps {
  document: ClientDocument;
  onDelete(document: ClientDocument): unknown;
}

export function DocumentRow({ document, onDelete }: DocumentRowProps): ReactElement {
  const { id: documentId, title, mimeType, sizeBytes, uploadedBy, uploadedAt } = document;
  const navigation = useNavigation();
  const uploader = useRecord('agents', uploadedBy);
  const menu = useDisclosure();

  return (
    <Row gap="none" style={styles.row}>
      <Column fill>
        <ListRow
          title={title}
          subtitle={joinDetails(getDocumentFormatName(mimeType), formatFileSize(sizeBytes))}
          leading={
            <IconTile
              name={mimeType === PDF_MIME_TYPE ? 'document-text-outline' : 'image-outline'}
            />
          }
          hasChevron={false}
          requiresConnection
          onPress={() => navigation.navigate('DocumentViewer', { documentId })}
        >
          <Text variant="subtitle" color="textSecondary" numberOfLines={2}>
            {joinDetails(formatDate(toCalendarDate(uploadedAt)), uploader?.name)}
          </Text>
        </ListRow>
      </Column>
      <IconButton
        label={`Actions for ${title}`}
        icon="ellipsis-horizontal"
        variant="plain"
        onPress={menu.handleOpen}
      />
      {menu.isOpen && (
        <ActionSheet
          title={title}
          onClose={menu.handleClose}
          actions={[
            {
              label: 'Rename',
              icon: 'create-outline',
              requiresConnection: true,
              onPress: () => navigation.navigate('DocumentEditor', { documentId }),
            },
            {
              label: 'Delete',
              icon: 'trash-outline',
              tone: 'error',
              requiresConnection: true,
              onPress: () => onDelete(document),
            },
          ]}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.sm },
});
