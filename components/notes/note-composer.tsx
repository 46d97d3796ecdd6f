import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/button';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { TextInput } from '@/components/primitives/text-input';
import { useNoteComposer } from '@/hooks/notes/use-note-composer';
import type { NoteSubject } from '@/hooks/notes/use-notes';
import { useAnnouncement } from '@/hooks/use-announcement';

export function NoteComposer(subject: NoteSubject): ReactElement {
  const { draft, error, setDraft, handlePost } = useNoteComposer(subject);
  useAnnouncement(error);
  return (
    <Column gap="sm">
      <TextInput
        label="New note"
        placeholder="Write a note"
        multiline
        isInvalid={Boolean(error)}
        value={draft}
        onChangeText={setDraft}
      />
      <Row justify="space-between">
        <Text variant="caption" aria-live="polite" color={error ? 'statusError' : 'textSecondary'}>
          {error ?? 'Notes appear in the agency’s feed.'}
        </Text>
        <Button label="Post note" variant="secondary" compact onPress={handlePost} />
      </Row>
    </Column>
  );
}
