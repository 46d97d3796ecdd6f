import type { Note } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/primitives/action-sheet';
import { Badge } from '@/components/primitives/badge';
import { IconButton } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import type { NoteItem } from '@/hooks/notes/use-notes';
import { useCurrentAgent } from '@/hooks/use-current-agent';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRecord } from '@/hooks/use-replica';

import { Byline } from './byline';

interface NoteCardProps {
  item: NoteItem;
  onDelete(note: Note): unknown;
}

export function NoteCard({
  item: { record: note, isPending },
  onDelete,
}: NoteCardProps): ReactElement {
  const navigation = useNavigation();
  const agent = useCurrentAgent();
  const author = useRecord('agents', note.authorId);
  const menu = useDisclosure();
  const isAuthor = note.authorId === agent.id;

  return (
    <Card gap="sm">
      <Byline authorName={author?.name ?? ''} timestamp={note.createdAt}>
        {isPending && <Badge label="Pending" tone="warning" />}
        {(isAuthor || agent.isAdmin) && (
          <IconButton
            label="Note actions"
            icon="ellipsis-horizontal"
            variant="plain"
            onPress={menu.handleOpen}
          />
        )}
      </Byline>
      <Text selectable>{note.body}</Text>
      {menu.isOpen && (
        <ActionSheet
          title="Note"
          onClose={menu.handleClose}
          actions={[
            isAuthor && {
              label: 'Edit note',
              icon: 'create-outline',
              onPress: () => navigation.navigate('NoteEditor', { noteId: note.id }),
            },
            {
              label: 'Delete note',
              icon: 'trash-outline',
              tone: 'error',
              onPress: () => onDelete(note),
            },
          ]}
        />
      )}
    </Card>
  );
}
