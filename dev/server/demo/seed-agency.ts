import { toCalendarDate, toCompactKey } from '@openside/domain';

import { findRecords, insertRecord } from '../../../apps/api/src/db/records';
import type { Dependencies } from '../../../apps/api/src/dependencies';
import { hashPassword } from '../../../apps/api/src/modules/auth/passwords';
import { insertAuthUser, updatePasswordHash } from '../../../apps/api/src/modules/auth/repository';
import { type DemoContext, readDemoTable } from './demo-context';
import { DEMO_AGENTS, DEMO_PASSWORD } from './logins';
import { seedActivity } from './seed-activity';
import { seedClients } from './seed-clients';
import { seedDocuments } from './seed-documents';

interface ClubRow {
  competition: string;
  level: number;
  country: string;
  club: string;
  contactName: string;
}

async function seedAgents(
  { transaction, idsByName }: DemoContext,
  passwordHash: string,
  createdAt: string,
): Promise<void> {
  for (const agent of DEMO_AGENTS) {
    const authUserId = crypto.randomUUID();
    await insertAuthUser(transaction, authUserId);
    await updatePasswordHash(transaction, authUserId, passwordHash);
    const { record } = await insertRecord(transaction, 'agents', {
      ...agent,
      authUserId,
      status: 'active',
      createdAt,
    });
    idsByName.set(agent.name, record.id);
  }
}

async function seedClubs({ transaction, idsByName }: DemoContext): Promise<void> {
  for (const { competition, level, country, club, contactName } of readDemoTable<ClubRow>(
    'clubs.csv',
  )) {
    const competitionId = idsByName.get(competition) ?? crypto.randomUUID();
    await insertRecord(transaction, 'competitions', {
      id: competitionId,
      name: competition,
      level,
      country,
    });
    const contactEmail = `recruitment@${toCompactKey(club)}.example`;
    const { record } = await insertRecord(transaction, 'clubs', {
      name: club,
      country,
      competitionId,
      contactName,
      contactEmail,
    });
    idsByName.set(competition, competitionId).set(club, record.id);
  }
}

/** Fills an empty database with an invented agency, dated relative to today. */
export async function seedDemoAgency(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  if ((await findRecords(database.reader, 'agents')).length > 0) return;
  const now = clock.getTimestamp();
  const passwordHash = await hashPassword(DEMO_PASSWORD);

  await database.runWriteTransaction(async (transaction) => {
    const context: DemoContext = { transaction, today: toCalendarDate(now), idsByName: new Map() };
    await seedAgents(context, passwordHash, now);
    await seedClubs(context);
    await seedClients(context);
    await seedActivity(context, now);
  });
  await seedDocuments(dependencies);
}
