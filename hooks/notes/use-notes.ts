import { compareStrings, type Note } from '@openside/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type OverlaidRecord, overlayPendingEdits } from '@/stores/selectors/pending-edits';

import { useReplica } from '../use-replica';
import { useServices } from '../use-services';

/** The client or opportunity that notes are written on. */
export interface NoteSubject {
  subjectField: 'clientId' | 'opportunityId';
  subjectId: string;
}

export type NoteItem = OverlaidRecord<Note>;

interface Notes {
  /** Newest first. */
  items: NoteItem[];
  deleteNote(note: Note): Promise<void>;
}

export function useNotes({ subjectField, subjectId }: NoteSubject): Notes {
  const { stores, feedback, queuedEdits } = useServices();
  const notes = useReplica((replica) => replica.notes);
  const pendingMutations = useStore(stores.queue, (state) => state.pendingMutations);
  const storedNotes = useMemo(
    () => [...notes.values()].filter((note) => note[subjectField] === subjectId),
    [notes, subjectField, subjectId],
  );

  return {
    items: overlayPendingEdits('notes', storedNotes, pendingMutations)
      .filter(({ record }) => record[subjectField] === subjectId)
      .sort((left, right) => compareStrings(left.record.createdAt, right.record.createdAt))
      .reverse(),
    deleteNote: (note) =>
      feedback.runDeletion({
        noun: 'Note',
        warning: 'It is also removed from the feed.',
        deleteRecord: () => queuedEdits.deleteNote(note),
      }),
  };
}
