import { matchesSearchTerms, toSearchKey } from '../common';
import type { ClientSummary } from './client-summary';
import type { Client } from './schemas';

type ClientName = Pick<Client, 'firstName' | 'lastName'>;

export function getClientName({ firstName, lastName }: ClientName): string {
  return firstName ? `${firstName} ${lastName}` : lastName;
}

/** Returns a key that is equal for names differing only in case, accents, hyphens or word order. */
export function getClientNameKey(client: ClientName): string {
  return toSearchKey(getClientName(client)).split(' ').sort().join(' ');
}

/** Returns another client with the same name key as `candidate`. */
export function findClientWithSameName(
  summaries: readonly ClientSummary[],
  candidate: ClientName & { id: string },
): ClientSummary | undefined {
  if (candidate.lastName.trim() === '') return undefined;
  const nameKey = getClientNameKey(candidate);
  const terms = nameKey.split(' ');
  // The precomputed search key excludes most clients before their name key is built.
  return summaries.find(
    ({ client, searchKey }) =>
      client.id !== candidate.id &&
      matchesSearchTerms(searchKey, terms) &&
      getClientNameKey(client) === nameKey,
  );
}
