import type { Club } from '../clubs';
import type { CalendarDate } from '../common';
import type { Client } from './schemas';

/** A client with the derived values that lists, filters and suggestions need. */
export interface ClientSummary {
  client: Client;
  name: string;
  /** The compact keys of the last and first name. It is also the sort key. */
  searchKey: string;
  club: Club | null;
  /** The level of the current club's competition. */
  level: number | null;
  /** The latest effective end among the client's active contracts. */
  contractEnd: CalendarDate | null;
  /** The countries for which the client is eligible or capped. */
  eligibleCountries: readonly string[];
}
