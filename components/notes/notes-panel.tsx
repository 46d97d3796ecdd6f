import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/button';
import { Column } from '@/components/primitives/stack';
import { type NoteSubject, useNotes } from '@/hooks/notes/use-notes';
import { useVisibleItems } from '@/hooks/use-visible-items';

import { NoteCard } from './note-card';
import { NoteComposer } from './note-composer';

/** The composer and the history of a client's or an opportunity's notes. */
export function NotesPanel(subject: NoteSubject): ReactElement {
  const { items, deleteNote } = useNotes(subject);
  const { visibleItems, hiddenCount, showMore } = useVisibleItems(items);

  return (
    <Column gap="sm">
      <NoteComposer {...subject} />
      {visibleItems.map((item) => (
        <NoteCard key={item.record.id} item={item} onDelete={deleteNote} />
      ))}
      {hiddenCount > 0 && <Button label="Show older notes" variant="outline" onPress={showMore} />}
    </Column>
  );
}
