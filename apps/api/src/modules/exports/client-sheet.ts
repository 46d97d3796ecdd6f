import {
  type Client,
  type Contract,
  getCountryName,
  groupItems,
  POSITIONS,
} from '@openside/domain';

import { formatPositions } from '../imports/values/positions';
import {
  buildSheet,
  createDateColumn,
  createEnumColumn,
  createNumberColumn,
  createTextColumn,
  type ExportSheet,
} from './columns';
import type { RecordLookup } from './record-lookup';
import type { AgencyRecords } from './repository';

function formatSports({ positions }: Client): string {
  const sports = POSITIONS.filter(({ code }) => positions.includes(code)).map(({ sport }) => sport);
  return [...new Set(sports)].join(', ');
}

/** The importer maps every header of this sheet except "Owner". */
export function buildClientSheet(
  { clients, contracts }: AgencyRecords,
  { getAgentName, getClub, getEffectiveEnd }: RecordLookup,
): ExportSheet {
  const contractsByClientId = groupItems(contracts, ({ clientId }) => clientId);

  /** `contracts` is sorted by guaranteed end, so this is the latest one with the current club. */
  function findClubContract({ id, currentClubId }: Client): Contract | undefined {
    return contractsByClientId
      .get(id)
      ?.findLast(({ status, clubId }) => status === 'active' && clubId === currentClubId);
  }

  return buildSheet('Clients', clients, [
    createTextColumn('First name', (client) => client.firstName),
    createTextColumn('Last name', (client) => client.lastName),
    createEnumColumn('Type', (client) => client.type),
    createDateColumn('Date of birth', (client) => client.birthDate),
    createEnumColumn('Sport', formatSports),
    createTextColumn('Positions', (client) => formatPositions(client.positions)),
    createTextColumn('Nationality', (client) => client.nationality.map(getCountryName).join('; ')),
    createTextColumn('Club', (client) => getClub(client.currentClubId)?.name),
    createTextColumn('Club country', (client) =>
      getCountryName(getClub(client.currentClubId)?.country ?? ''),
    ),
    createEnumColumn('JIFF', (client) => client.jiffStatus),
    createTextColumn('Phone', (client) => client.phone),
    createTextColumn('E-mail', (client) => client.email),
    createNumberColumn('Height (cm)', (client) => client.heightCm),
    createNumberColumn('Weight (kg)', (client) => client.weightKg),
    createDateColumn('Mandate end', (client) => client.mandateEndDate),
    createDateColumn('Contract start', (client) => findClubContract(client)?.startDate),
    createDateColumn('Contract end', (client) => getEffectiveEnd(findClubContract(client)?.id)),
    createEnumColumn('Archived', (client) => (client.archived ? 'yes' : 'no')),
    createTextColumn('Owner', (client) => getAgentName(client.ownerAgentId)),
  ]);
}
