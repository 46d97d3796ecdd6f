import {
  type CalendarDate,
  type ContractOption,
  type EarlyExit,
  type ExitDecision,
  formatDate,
  isMissingExtensionEnd,
  type OptionDecision,
} from '@openside/domain';

import { useServices } from '../use-services';
import { offerTermination } from './offer-termination';

interface ClauseDecisions {
  decideOption(option: ContractOption, decision: OptionDecision): Promise<void>;
  decideExit(exit: EarlyExit, decision: ExitDecision): Promise<void>;
  setExtensionEnd(
    option: ContractOption,
    extendsTo: CalendarDate,
    currentEndDate: CalendarDate,
  ): Promise<void>;
}

export function useClauseDecisions(): ClauseDecisions {
  const services = useServices();
  const { feedback, records } = services;

  function decideOption(option: ContractOption, decision: OptionDecision): Promise<void> {
    return feedback.runAction(
      () => records.updateRecord('options', { ...option, decision }),
      (savedOption) =>
        feedback.showToast({
          tone: 'success',
          message: isMissingExtensionEnd(savedOption)
            ? 'Option exercised. The contract needs its new end date.'
            : `Option ${decision}`,
          action: { label: 'Undo', onPress: () => decideOption(savedOption, option.decision) },
        }),
    );
  }

  function decideExit(exit: EarlyExit, decision: ExitDecision): Promise<void> {
    return feedback.runAction(
      () => records.updateRecord('exits', { ...exit, decision }),
      (savedExit) =>
        decision === 'used'
          ? offerTermination(services, exit.contractId)
          : feedback.showToast({
              tone: 'success',
              message: `Early exit ${decision}`,
              action: { label: 'Undo', onPress: () => decideExit(savedExit, exit.decision) },
            }),
    );
  }

  async function setExtensionEnd(
    option: ContractOption,
    extendsTo: CalendarDate,
    currentEndDate: CalendarDate,
  ): Promise<void> {
    if (extendsTo <= currentEndDate) {
      return feedback.showToast({
        tone: 'error',
        message: `The extension must end after ${formatDate(currentEndDate)}.`,
      });
    }
    await feedback.runAction(
      () => records.updateRecord('options', { ...option, extendsTo }),
      () => feedback.showSuccess(`Contract extended to ${formatDate(extendsTo)}`),
    );
  }

  return { decideOption, decideExit, setExtensionEnd };
}
