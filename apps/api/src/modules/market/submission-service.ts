import { isAnswerStatus, type Submission, type SubmissionInput } from '@openside/domain';

import type { Transaction } from '../../db/database';
import {
  deleteRecord,
  findRecord,
  findRecords,
  getRecord,
  getRecordAtVersion,
  insertRecord,
  type InsertResult,
  updateRecord,
} from '../../db/records';
import { createFieldError, ProblemError } from '../../lib/problem-error';
import type { CreateBody, UpdateBody } from '../../lib/record-schemas';
import { type ChangeOrigin, insertFeedItem } from '../feed/repository';
import { deleteSubmissionEntries, markListsAnswered } from '../lists/repository';
import { insertSubmissions } from './repository';

/** Sets the status and comment. A changed answer posts to the feed and moves the linked lists. */
export async function recordSubmissionStatus(
  transaction: Transaction,
  submission: Submission,
  { status, clubComment }: Pick<Submission, 'status' | 'clubComment'>,
  origin: ChangeOrigin,
): Promise<Submission> {
  if (status === submission.status && clubComment === submission.clubComment) return submission;
  if (isAnswerStatus(status)) {
    await insertFeedItem(
      transaction,
      {
        kind: 'club_answer',
        refId: submission.id,
        clientId: submission.clientId,
        answerStatus: status,
        answerComment: clubComment,
      },
      origin,
    );
    await markListsAnswered(transaction, submission);
  }
  const answeredAt = isAnswerStatus(status) ? origin.timestamp : null;
  return updateRecord(transaction, 'submissions', submission.id, {
    status,
    clubComment,
    answeredAt,
  });
}

async function assertOpportunityOpen(
  transaction: Transaction,
  opportunityId: string,
): Promise<void> {
  if ((await getRecord(transaction, 'opportunities', opportunityId)).status === 'closed') {
    throw new ProblemError('OPPORTUNITY_CLOSED', `Opportunity ${opportunityId} is closed`);
  }
}

export async function createSubmission(
  transaction: Transaction,
  body: CreateBody<SubmissionInput>,
  origin: ChangeOrigin,
): Promise<InsertResult<Submission>> {
  const { id, opportunityId, clientId } = body;
  const result = await insertRecord(transaction, 'submissions', {
    id,
    opportunityId,
    clientId,
    status: 'put_forward',
  });
  if (!result.isCreated) return result;

  await assertOpportunityOpen(transaction, opportunityId);
  if ((await getRecord(transaction, 'clients', clientId)).archived) {
    throw createFieldError('clientId', 'An archived client cannot be put forward');
  }
  return {
    ...result,
    record: await recordSubmissionStatus(transaction, result.record, body, origin),
  };
}

/** Puts forward those of `clientIds` that have no submission for the opportunity. */
export async function createMissingSubmissions(
  transaction: Transaction,
  opportunityId: string,
  clientIds: string[],
): Promise<void> {
  const submissions = await findRecords(transaction, 'submissions', { opportunityId });
  const submittedIds = new Set(submissions.map(({ clientId }) => clientId));
  const missingIds = clientIds.filter((clientId) => !submittedIds.has(clientId));
  if (missingIds.length === 0) return;
  await assertOpportunityOpen(transaction, opportunityId);
  await insertSubmissions(transaction, opportunityId, missingIds);
}

/** Changes the status and comment only: the opportunity and the client are fixed. */
export async function updateSubmission(
  transaction: Transaction,
  id: string,
  body: UpdateBody<SubmissionInput>,
  origin: ChangeOrigin,
): Promise<Submission> {
  const stored = await getRecordAtVersion(transaction, 'submissions', {
    id,
    updatedAt: body.updatedAt,
  });
  return recordSubmissionStatus(transaction, stored, body, origin);
}

/** Also removes the player from the opportunity's lists, so that their club pages omit him. */
export async function deleteSubmission(transaction: Transaction, id: string): Promise<void> {
  const submission = await findRecord(transaction, 'submissions', id);
  if (!submission) return;
  await deleteSubmissionEntries(transaction, submission);
  await deleteRecord(transaction, 'submissions', id);
}
