import {
  type AnswerStatus,
  buildPlayerProfile,
  type CalendarDate,
  type ClubAnswer,
  type ClubList,
  isAnswerStatus,
  type PlayerProfile,
} from '@openside/domain';

import type { QueryExecutor, Transaction } from '../../db/database';
import { getRecord } from '../../db/records';
import { recordListEvent } from '../lists/service';
import { recordSubmissionStatus } from '../market/submission-service';
import { findListSubmissions, findProfileSources } from './repository';

interface ClubPagePlayer extends PlayerProfile {
  isAnswerable: boolean;
  answerStatus: AnswerStatus | null;
}

export async function loadClubPagePlayers(
  executor: QueryExecutor,
  listId: string,
  today: CalendarDate,
): Promise<ClubPagePlayer[]> {
  const sources = await findProfileSources(executor, listId);
  const submissions = await findListSubmissions(executor, listId);
  const statusesByClientId = new Map(submissions.map(({ clientId, status }) => [clientId, status]));
  return sources.map((source) => {
    const status = statusesByClientId.get(source.client.id);
    return {
      ...buildPlayerProfile(source, today),
      isAnswerable: status !== undefined,
      answerStatus: status && isAnswerStatus(status) ? status : null,
    };
  });
}

/** Reads the list under the write lock, so that concurrent openings post one feed item. */
export async function recordClubOpening(
  transaction: Transaction,
  listId: string,
  timestamp: string,
): Promise<ClubList> {
  const list = await getRecord(transaction, 'lists', listId);
  return recordListEvent(transaction, list, 'opened', { agentId: null, timestamp });
}

/** Returns false, and changes nothing, when the list does not offer the player of `answer`. */
export async function recordClubAnswer(
  transaction: Transaction,
  listId: string,
  answer: ClubAnswer,
  timestamp: string,
): Promise<boolean> {
  const submissions = await findListSubmissions(transaction, listId);
  const submission = submissions.find(({ clientId }) => clientId === answer.clientId);
  if (!submission) return false;

  const origin = { agentId: null, timestamp };
  const list = await recordClubOpening(transaction, listId, timestamp);
  // The list is answered even when the answer repeats one that was logged before it was sent.
  await recordListEvent(transaction, list, 'answered', origin);
  const clubComment = answer.comment ?? submission.clubComment;
  await recordSubmissionStatus(
    transaction,
    submission,
    { status: answer.status, clubComment },
    origin,
  );
  return true;
}
