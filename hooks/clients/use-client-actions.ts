import { type Client, getClientName } from '@openside/domain';

import { useServices } from '../use-services';

interface ClientActions {
  /** Saves `changes` and confirms them with `successMessage`. */
  updateClient(changes: Partial<Client>, successMessage: string): Promise<void>;
  handleArchive(): Promise<void>;
  handleRestore(): Promise<void>;
}

export function useClientActions(client: Client): ClientActions {
  const { feedback, records } = useServices();
  const name = getClientName(client);

  function updateClient(changes: Partial<Client>, successMessage: string): Promise<void> {
    return feedback.runAction(
      () => records.updateRecord('clients', { ...client, ...changes }),
      () => feedback.showSuccess(successMessage),
    );
  }

  async function handleArchive(): Promise<void> {
    const isConfirmed = await feedback.requestConfirmation({
      title: `Delete ${name}?`,
      message:
        'The record is archived: it leaves Today, Contracts, reminders and club pages. You can restore it from the Archived filter.',
      confirmLabel: 'Archive client',
      isDestructive: true,
    });
    if (isConfirmed) await updateClient({ archived: true }, `${name} archived`);
  }

  return {
    updateClient,
    handleArchive,
    handleRestore: () => updateClient({ archived: false }, `${name} restored`),
  };
}
