import {
  type Agent,
  type ClubList,
  type ContractSummary,
  getLatestContractEnd,
  groupItems,
  type ProfileSource,
  type Submission,
  summarizeContracts,
} from '@openside/domain';
import { and, eq, getTableColumns, gt, inArray } from 'drizzle-orm';

import type { QueryExecutor } from '../../db/database';
import {
  agents,
  careerEntries,
  clients,
  clubLists,
  clubs,
  contractOptions,
  contracts,
  eligibilities,
  listEntries,
  listLinks,
  submissions,
} from '../../db/tables';
import { findListedClients } from '../lists/repository';

export interface SharedList {
  list: ClubList;
  clubName: string;
  /** The agent who created the link. */
  agent: Pick<Agent, 'name' | 'email'>;
  expiresAt: string;
}

/** Returns the list of a link that is unexpired at `now` and whose agent is active. */
export async function findSharedList(
  executor: QueryExecutor,
  tokenHash: string,
  now: string,
): Promise<SharedList | undefined> {
  const [row] = await executor
    .select({
      list: clubLists,
      clubName: clubs.name,
      agent: { name: agents.name, email: agents.email },
      expiresAt: listLinks.expiresAt,
    })
    .from(listLinks)
    .innerJoin(clubLists, eq(clubLists.id, listLinks.listId))
    .innerJoin(clubs, eq(clubs.id, clubLists.clubId))
    .innerJoin(agents, and(eq(agents.id, listLinks.agentId), eq(agents.status, 'active')))
    .where(and(eq(listLinks.tokenHash, tokenHash), gt(listLinks.expiresAt, now)));
  return row;
}

/** Returns the submissions that a link to the list may answer: those of its unarchived players. */
export function findListSubmissions(
  executor: QueryExecutor,
  listId: string,
): Promise<Submission[]> {
  return executor
    .select(getTableColumns(submissions))
    .from(listEntries)
    .innerJoin(clubLists, eq(clubLists.id, listEntries.listId))
    .innerJoin(clients, and(eq(clients.id, listEntries.clientId), eq(clients.archived, false)))
    .innerJoin(
      submissions,
      and(
        eq(submissions.opportunityId, clubLists.opportunityId),
        eq(submissions.clientId, clients.id),
      ),
    )
    .where(eq(listEntries.listId, listId));
}

async function findContractsByClientId(
  executor: QueryExecutor,
  clientIds: string[],
): Promise<Map<string, ContractSummary[]>> {
  const contractRows = await executor
    .select()
    .from(contracts)
    .where(inArray(contracts.clientId, clientIds));
  const contractIds = contractRows.map(({ id }) => id);
  const optionRows = await executor
    .select()
    .from(contractOptions)
    .where(inArray(contractOptions.contractId, contractIds));
  return groupItems(
    summarizeContracts(contractRows, optionRows),
    ({ contract }) => contract.clientId,
  );
}

/** Loads the records behind each player's profile, in list order, with a fixed number of queries. */
export async function findProfileSources(
  executor: QueryExecutor,
  listId: string,
): Promise<ProfileSource[]> {
  const listedClients = await findListedClients(executor, listId);
  const clientIds = listedClients.map(({ id }) => id);
  const [contractsByClientId, eligibilityRows, careerRows] = await Promise.all([
    findContractsByClientId(executor, clientIds),
    executor.select().from(eligibilities).where(inArray(eligibilities.clientId, clientIds)),
    executor.select().from(careerEntries).where(inArray(careerEntries.clientId, clientIds)),
  ]);
  const clubIds = new Set([
    ...listedClients.flatMap(({ currentClubId }) => currentClubId ?? []),
    ...careerRows.map(({ clubId }) => clubId),
  ]);
  const clubRows = await executor
    .select({ id: clubs.id, name: clubs.name })
    .from(clubs)
    .where(inArray(clubs.id, [...clubIds]));

  const clubsById = new Map(clubRows.map((club) => [club.id, club]));
  const eligibilitiesByClientId = groupItems(eligibilityRows, ({ clientId }) => clientId);
  const careerEntriesByClientId = groupItems(careerRows, ({ clientId }) => clientId);
  return listedClients.map((client) => ({
    client,
    contractEnd: getLatestContractEnd(contractsByClientId.get(client.id) ?? []),
    eligibilities: eligibilitiesByClientId.get(client.id) ?? [],
    careerEntries: careerEntriesByClientId.get(client.id) ?? [],
    clubs: clubsById,
  }));
}
