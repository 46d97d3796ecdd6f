import {
  type CollectionName,
  groupItems,
  type RecordMap,
  type RecordTypes,
  type Replica,
} from '@openside/domain';
import { createSelector } from 'reselect';

type GroupSelector<Item> = (replica: Replica) => ReadonlyMap<string, Item[]>;

/** Returns a selector that groups a collection by a parent id, once per version of it. */
export function createGroupSelector<Name extends CollectionName>(
  collection: Name,
  getParentId: (record: RecordTypes[Name]) => string,
): GroupSelector<RecordTypes[Name]> {
  const selectRecords = (replica: Replica): RecordMap<RecordTypes[Name]> => replica[collection];
  return createSelector([selectRecords], (records) => groupItems(records.values(), getParentId));
}

export const selectCareerEntriesByClientId = createGroupSelector(
  'careerEntries',
  (entry) => entry.clientId,
);
export const selectEligibilitiesByClientId = createGroupSelector(
  'eligibilities',
  (eligibility) => eligibility.clientId,
);
export const selectExitsByContractId = createGroupSelector('exits', (exit) => exit.contractId);
export const selectOptionsByContractId = createGroupSelector(
  'options',
  (option) => option.contractId,
);
export const selectPermitsByClientId = createGroupSelector('permits', (permit) => permit.clientId);
