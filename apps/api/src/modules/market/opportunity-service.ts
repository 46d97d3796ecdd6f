import {
  getDefaultLevelRange,
  type LevelRange,
  MAX_LEVEL,
  type Opportunity,
  type OpportunityInput,
} from '@openside/domain';

import type { Transaction } from '../../db/database';
import {
  findRecord,
  findRecords,
  getRecordAtVersion,
  insertRecord,
  type InsertResult,
  updateRecord,
} from '../../db/records';
import { createFieldError } from '../../lib/problem-error';
import type { CreateBody, UpdateBody } from '../../lib/record-schemas';

/** Fills an omitted bound from `defaults`, limited so that `minLevel <= maxLevel`. */
function completeLevelRange(input: Partial<LevelRange>, defaults: LevelRange): LevelRange {
  const minLevel = input.minLevel ?? Math.min(defaults.minLevel, input.maxLevel ?? MAX_LEVEL);
  return { minLevel, maxLevel: input.maxLevel ?? Math.max(defaults.maxLevel, minLevel) };
}

async function findClubLevel(
  transaction: Transaction,
  clubId: string,
): Promise<number | undefined> {
  const club = await findRecord(transaction, 'clubs', clubId);
  if (!club?.competitionId) return undefined;
  return (await findRecord(transaction, 'competitions', club.competitionId))?.level;
}

export async function createOpportunity(
  transaction: Transaction,
  body: CreateBody<OpportunityInput>,
): Promise<InsertResult<Opportunity>> {
  const clubLevel = await findClubLevel(transaction, body.clubId);
  const levelRange = completeLevelRange(body, getDefaultLevelRange(clubLevel));
  return insertRecord(transaction, 'opportunities', { ...body, ...levelRange });
}

export async function updateOpportunity(
  transaction: Transaction,
  id: string,
  body: UpdateBody<OpportunityInput>,
): Promise<Opportunity> {
  const stored = await getRecordAtVersion(transaction, 'opportunities', {
    id,
    updatedAt: body.updatedAt,
  });
  if (body.clubId !== stored.clubId) {
    const lists = await findRecords(transaction, 'lists', { opportunityId: id });
    const submissions = await findRecords(transaction, 'submissions', { opportunityId: id });
    if (lists.length > 0 || submissions.length > 0) {
      throw createFieldError(
        'clubId',
        'The club cannot change once there is a list or a player put forward',
      );
    }
  }
  return updateRecord(transaction, 'opportunities', id, {
    ...body,
    ...completeLevelRange(body, stored),
  });
}
