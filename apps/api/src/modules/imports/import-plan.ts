import {
  type Client,
  getClientName,
  getClientNameKey,
  groupItems,
  type ImportDuplicateRow,
  toCompactKey,
} from '@openside/domain';

import type { ClientRow } from './rows/parse-row';

type ClientIdentity = Pick<Client, 'firstName' | 'lastName' | 'birthDate'>;

interface ClubIdentity {
  id: string;
  name: string;
  /** Null for a new club while `defaultClubCountry` is missing. */
  country: string | null;
}

export interface StoredIdentities {
  clients: ClientIdentity[];
  clubs: ClubIdentity[];
}

export interface PlannedClient {
  row: ClientRow;
  clubId: string | null;
}

export interface ImportPlan {
  newClients: PlannedClient[];
  newClubs: ClubIdentity[];
  duplicates: ImportDuplicateRow[];
  /** True when `defaultClubCountry` locates a new club or selects among clubs of one name. */
  needsClubCountry: boolean;
}

function getDuplicateKey(client: ClientIdentity): string {
  return `${getClientNameKey(client)}|${client.birthDate}`;
}

/** Separates new clients from duplicates, and matches each club name to a stored or new club. */
export function planImport(
  clientRows: ClientRow[],
  stored: StoredIdentities,
  defaultClubCountry: string | undefined,
): ImportPlan {
  const plan: ImportPlan = {
    newClients: [],
    newClubs: [],
    duplicates: [],
    needsClubCountry: false,
  };
  const clubsByKey = groupItems(stored.clubs, ({ name }) => toCompactKey(name));
  const rowNumbersByKey = new Map<string, number | null>(
    stored.clients.map((client) => [getDuplicateKey(client), null]),
  );

  function resolveClub(name: string, rowCountry: string | null): ClubIdentity {
    const key = toCompactKey(name);
    const clubsWithSameName = clubsByKey.get(key) ?? [];
    if (!rowCountry && clubsWithSameName.length === 1 && clubsWithSameName[0]) {
      return clubsWithSameName[0];
    }

    plan.needsClubCountry ||= !rowCountry;
    const country = rowCountry ?? defaultClubCountry ?? null;
    const matchingClub = clubsWithSameName.find((club) => club.country === country);
    if (matchingClub) return matchingClub;

    const newClub = { id: crypto.randomUUID(), name, country };
    clubsByKey.set(key, [...clubsWithSameName, newClub]);
    plan.newClubs.push(newClub);
    return newClub;
  }

  for (const row of clientRows) {
    const { rowNumber, birthDate, clubName, clubCountry } = row;
    const key = getDuplicateKey(row);
    const originalRowNumber = rowNumbersByKey.get(key);
    if (originalRowNumber === undefined) {
      rowNumbersByKey.set(key, rowNumber);
      const club = clubName ? resolveClub(clubName, clubCountry) : null;
      plan.newClients.push({
        row: { ...row, clubName: club?.name ?? null },
        clubId: club?.id ?? null,
      });
    } else {
      plan.duplicates.push({ rowNumber, name: getClientName(row), birthDate, originalRowNumber });
    }
  }
  return plan;
}
