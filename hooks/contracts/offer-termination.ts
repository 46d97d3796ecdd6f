import type { Services } from '@/services/create-services';

/** Asks whether to terminate a contract after one of its early exits was set to `used`. */
export async function offerTermination(
  { feedback, records, stores, sync }: Services,
  contractId: string,
): Promise<void> {
  const isConfirmed = await feedback.requestConfirmation({
    title: 'Terminate the contract?',
    message: 'The early exit is used. A terminated contract has no further deadlines or reminders.',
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
