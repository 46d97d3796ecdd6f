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
