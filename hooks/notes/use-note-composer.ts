import { noteInputSchema } from '@openside/domain';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useCurrentAgent } from '../use-current-agent';
import { useServices } from '../use-services';
import type { NoteSubject } from './use-notes';

interface NoteComposer {
  draft: string;
  error: string | undefined;
  setDraft(text: string): void;
  handlePost(): Promise<void>;
}

/** The draft lives in a store, so that it survives leaving the record and coming back. */
export function useNoteComposer({ subjectField, subjectId }: NoteSubject): NoteComposer {
  const { stores, feedback, queuedEdits } = useServices();
  const agent = useCurrentAgent();
  const draft = useStore(stores.noteDrafts, (drafts) => drafts[subjectId] ?? '');
  const [error, setError] = useState<string>();

  function setDraft(text: string): void {
    setError(undefined);
    stores.noteDrafts.setState({ [subjectId]: text });
  }

  async function handlePost(): Promise<void> {
    const input = noteInputSchema.safeParse({ [subjectField]: subjectId, body: draft });
    if (!input.success) return setError(input.error.issues[0]?.message);
    await feedback.runAction(
      () => queuedEdits.createNote(input.data, agent.id),
      () => setDraft(''),
    );
  }

  return { draft, error, setDraft, handlePost };
}
