import {
  addDays,
  type CalendarDate,
  compareStrings,
  type Contract,
  contractInputSchema,
  type ContractSummary,
  DEFAULT_CONTRACT_LEAD_DAYS,
  DEFAULT_CURRENCY,
  findOverlappingContract,
  getClientName,
  getContractPhase,
  getNextSeasonEnd,
  type Replica,
  summarizeContract,
} from '@openside/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { StackParamList } from '@/navigation/param-lists';
import type { Services } from '@/services/create-services';
import { selectExitsByContractId, selectOptionsByContractId } from '@/stores/selectors/indexes';

import { useClientContracts } from '../clients/use-client-records';
import type { EditorOf } from '../forms/use-editor';
import { useRecordEditor } from '../forms/use-record-editor';
import { useRecord } from '../use-replica';
import { useServices } from '../use-services';
import { useToday } from '../use-today';
import { offerTermination } from './offer-termination';

type ContractValues = z.input<typeof contractInputSchema>;

export interface ContractEditor extends EditorOf<typeof contractInputSchema> {
  clientName: string | undefined;
  /** The club of another active contract that overlaps the entered dates. */
  overlappingClubName: string | undefined;
  hasSalary: boolean;
  /** The next 1 July. */
  suggestedStartDate: CalendarDate;
  /** The first 30 June after the chosen start date, or else after the suggested one. */
  suggestedEndDate: CalendarDate;
}

function summarizeStoredContract(contract: Contract, replica: Replica): ContractSummary {
  return summarizeContract(
    contract,
    selectOptionsByContractId(replica).get(contract.id),
    selectExitsByContractId(replica).get(contract.id),
  );
}

function getStoredValues(contract: Contract, replica: Replica): ContractValues {
  const { options, exits } = summarizeStoredContract(contract, replica);
  return {
    ...contract,
    currency: contract.currency ?? DEFAULT_CURRENCY,
    options: [...options].sort((left, right) =>
      compareStrings(left.decisionDeadline, right.decisionDeadline),
    ),
    exits: [...exits].sort((left, right) => compareStrings(left.deadline, right.deadline)),
  };
}

function getNewValues(clientId: string, replica: Replica): ContractValues {
  return {
    clientId,
    clubId: replica.clients.get(clientId)?.currentClubId ?? '',
    startDate: '',
    guaranteedEndDate: '',
    currency: DEFAULT_CURRENCY,
    reminderLeadDays: DEFAULT_CONTRACT_LEAD_DAYS,
    status: 'active',
    options: [],
    exits: [],
  };
}

function getUsedExitIds(contractId: string | undefined, replica: Replica): string[] {
  const exits = selectExitsByContractId(replica).get(contractId ?? '') ?? [];
  return exits.filter(({ decision }) => decision === 'used').map(({ id }) => id);
}

async function offerCurrentClubUpdate(
  { stores, feedback, records }: Services,
  contractId: string,
): Promise<void> {
  const { replica } = stores.records.getState();
  const contract = replica.contracts.get(contractId);
  if (!contract) return;
  const client = replica.clients.get(contract.clientId);
  const club = replica.clubs.get(contract.clubId);
  const phase = getContractPhase(
    summarizeStoredContract(contract, replica),
    stores.calendar.getState().today,
  );
  if (!client || !club || phase !== 'running' || client.currentClubId === club.id) return;

  const isConfirmed = await feedback.requestConfirmation({
    title: 'Update the current club?',
    message: `This contract is running. Show ${club.name} as the current club of ${getClientName(client)}?`,
    confirmLabel: 'Update club',
    cancelLabel: 'Leave as is',
  });
  if (isConfirmed) {
    await feedback.runAction(() =>
      records.updateRecord('clients', { ...client, currentClubId: club.id }),
    );
  }
}

export function useContractEditor({
  clientId,
  contractId,
}: StackParamList['ContractEditor']): ContractEditor {
  const services = useServices();
  const client = useRecord('clients', clientId);
  const suggestedStartDate = addDays(getNextSeasonEnd(useToday()), 1);
  const [initialUsedExitIds] = useState(() =>
    getUsedExitIds(contractId, services.stores.records.getState().replica),
  );

  async function handleSaved({ id, status }: Contract): Promise<void> {
    const usedExitIds = getUsedExitIds(id, services.stores.records.getState().replica);
    const hasNewlyUsedExit = usedExitIds.some((exitId) => !initialUsedExitIds.includes(exitId));
    if (hasNewlyUsedExit && status === 'active') await offerTermination(services, id);
    await offerCurrentClubUpdate(services, id);
  }

  const editor = useRecordEditor({
    collection: 'contracts',
    schema: contractInputSchema,
    noun: 'Contract',
    recordId: contractId,
    getValues: (contract, replica) =>
      contract ? getStoredValues(contract, replica) : getNewValues(clientId, replica),
    deletionWarning: 'Its options, early exits and reminders are deleted too.',
    onSaved: handleSaved,
  });

  const [startDate, endDate, salary] = useWatch({
    control: editor.form.control,
    name: ['startDate', 'guaranteedEndDate', 'salary'],
  });
  const otherContracts = useClientContracts(clientId).filter(
    ({ contract }) => contract.id !== editor.recordId,
  );
  const overlap =
    startDate && endDate ? findOverlappingContract(startDate, endDate, otherContracts) : undefined;

  return {
    ...editor,
    clientName: client && getClientName(client),
    overlappingClubName: useRecord('clubs', overlap?.contract.clubId)?.name,
    hasSalary: typeof salary === 'number',
    suggestedStartDate,
    suggestedEndDate: getNextSeasonEnd(addDays(startDate || suggestedStartDate, 1)),
  };
}
