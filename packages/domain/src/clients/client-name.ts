import { toSearchKey } from '../common';
import type { Client } from './schemas';

type ClientName = Pick<Client, 'firstName' | 'lastName'>;

export function getClientName({ firstName, lastName }: ClientName): string {
  return firstName ? `${firstName} ${lastName}` : lastName;
}

/** Returns a key that is equal for names differing only in case, accents, hyphens or word order. */
export function getClientNameKey(client: ClientName): string {
  return toSearchKey(getClientName(client)).split(' ').sort().join(' ');
}
