import type { RecordTypes } from '@openside/domain';

import type { Database } from '../../db/database';
import * as tables from '../../db/tables';

type ExportedCollection =
  | 'agents'
  | 'clubs'
  | 'clients'
  | 'contracts'
  | 'options'
  | 'exits'
  | 'permits'
  | 'opportunities'
  | 'submissions'
  | 'notes';

export type AgencyRecords = { [Name in ExportedCollection]: RecordTypes[Name][] };

/** Reads one snapshot, so that every reference between the records resolves. */
export function readAgencyRecords({ reader }: Database): Promise<AgencyRecords> {
  const { clients, contracts, contractOptions, earlyExits, permits } = tables;
  const { agents, clubs, opportunities, submissions, notes } = tables;
  return reader.transaction(
    async (snapshot) => ({
      agents: await snapshot.select().from(agents),
      clubs: await snapshot.select().from(clubs),
      clients: await snapshot.select().from(clients).orderBy(clients.lastName, clients.firstName),
      contracts: await snapshot.select().from(contracts).orderBy(contracts.guaranteedEndDate),
      options: await snapshot
        .select()
        .from(contractOptions)
        .orderBy(contractOptions.decisionDeadline),
      exits: await snapshot.select().from(earlyExits).orderBy(earlyExits.deadline),
      permits: await snapshot.select().from(permits).orderBy(permits.expiryDate),
      opportunities: await snapshot.select().from(opportunities).orderBy(opportunities.deadline),
      submissions: await snapshot.select().from(submissions).orderBy(submissions.opportunityId),
      notes: await snapshot.select().from(notes).orderBy(notes.createdAt),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
