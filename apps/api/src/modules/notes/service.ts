import type { Agent, Note, NoteInput } from '@openside/domain';

import type { Transaction } from '../../db/database';
import {
  deleteRecord,
  findRecord,
  getRecord,
  insertRecord,
  type InsertResult,
  updateRecord,
} from '../../db/records';
import { ProblemError } from '../../lib/problem-error';
import type { CreateBody, UpdateBody } from '../../lib/record-schemas';
import { type ChangeOrigin, insertFeedItem } from '../feed/repository';

export async function createNote(
  transaction: Transaction,
  body: CreateBody<NoteInput>,
  origin: ChangeOrigin<string>,
): Promise<InsertResult<Note>> {
  const result = await insertRecord(transaction, 'notes', {
    ...body,
    authorId: origin.agentId,
    createdAt: origin.timestamp,
  });
  if (result.isCreated) {
    await insertFeedItem(
      transaction,
      { kind: 'note', refId: result.record.id, clientId: body.clientId },
      origin,
    );
  }
  return result;
}

/** Changes the text only: a note stays with the client or opportunity that it was written on. */
export async function updateNote(
  transaction: Transaction,
  id: string,
  { body, updatedAt }: UpdateBody<NoteInput>,
  callerAgentId: string,
): Promise<Note> {
  const note = await getRecord(transaction, 'notes', id);
  if (note.authorId !== callerAgentId) {
    throw new ProblemError('FORBIDDEN', `Only agent ${note.authorId} can update note ${id}`);
  }
  return updateRecord(transaction, 'notes', id, { body, updatedAt });
}

export async function deleteNote(
  transaction: Transaction,
  id: string,
  caller: Pick<Agent, 'id' | 'isAdmin'>,
): Promise<void> {
  const note = await findRecord(transaction, 'notes', id);
  if (note && note.authorId !== caller.id && !caller.isAdmin) {
    throw new ProblemError('FORBIDDEN', `Only its author or an admin can delete note ${id}`);
  }
  await deleteRecord(transaction, 'notes', id);
}
