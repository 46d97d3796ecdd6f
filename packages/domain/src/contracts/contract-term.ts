import type { CalendarDate } from '../common';
import type { Contract, ContractOption } from './schemas';

const NO_OPTIONS: readonly ContractOption[] = [];

/** Returns the latest of `guaranteedEndDate` and `extendsTo` of each exercised extension. */
export function getEffectiveEndDate(
  contract: Pick<Contract, 'guaranteedEndDate'>,
  options: readonly ContractOption[] = NO_OPTIONS,
): CalendarDate {
  let endDate = contract.guaranteedEndDate;
  for (const { kind, decision, extendsTo } of options) {
    if (kind === 'extension' && decision === 'exercised' && extendsTo && extendsTo > endDate) {
      endDate = extendsTo;
    }
  }
  return endDate;
}

/** Maps each client id to the latest effective end among that client's active contracts. */
export function getContractEndsByClientId(
  contracts: Iterable<Contract>,
  optionsByContractId: ReadonlyMap<string, readonly ContractOption[]>,
): Map<string, CalendarDate> {
  const endDates = new Map<string, CalendarDate>();
  for (const contract of contracts) {
    if (contract.status !== 'active') continue;
    const endDate = getEffectiveEndDate(contract, optionsByContractId.get(contract.id));
    if (endDate > (endDates.get(contract.clientId) ?? '')) endDates.set(contract.clientId, endDate);
  }
  return endDates;
}
