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
  const { feedback, records, stores, sync } = useServices();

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

  async function offerTermination(contractId: string): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Terminate the contract?',
      message:
        'The early exit is used. A terminated contract has no further deadlines or reminders.',
      confirmLabel: 'Terminate',
      cancelLabel: 'Keep active',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The decision advanced the contract's version on the server.
    await sync.refreshReplica();
    const contract = stores.records.getState().replica.contracts.get(contractId);
    if (!contract) return;
    await feedback.runAction(
      () => records.updateRecord('contracts', { ...contract, status: 'terminated' }),
      () => feedback.showSuccess('Contract terminated'),
    );
  }

  function decideExit(exit: EarlyExit, decision: ExitDecision): Promise<void> {
    return feedback.runAction(
      () => records.updateRecord('exits', { ...exit, decision }),
      (savedExit) =>
        decision === 'used'
          ? offerTermination(exit.contractId)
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
