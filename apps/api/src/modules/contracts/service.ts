import {
  type Contract,
  type ContractInput,
  type ContractOption,
  type ContractWithClauses,
  type OptionInput,
  validateOptionDates,
} from '@openside/domain';

import type { InsertValues } from '../../db/collections';
import type { QueryExecutor, Transaction } from '../../db/database';
import {
  deleteRecord,
  findRecords,
  getRecord,
  insertRecord,
  type InsertResult,
  updateRecord,
} from '../../db/records';
import { createFieldError, createValidationError } from '../../lib/problem-error';
import type { CreateBody, UpdateBody } from '../../lib/record-schemas';

type ClauseCollection = 'options' | 'exits';

export async function getContractWithClauses(
  executor: QueryExecutor,
  contractId: string,
): Promise<ContractWithClauses> {
  return {
    ...(await getRecord(executor, 'contracts', contractId)),
    options: await findRecords(executor, 'options', { contractId }),
    exits: await findRecords(executor, 'exits', { contractId }),
  };
}

/** Makes `clauses` the contract's complete set of options or exits. */
async function replaceClauses(
  transaction: Transaction,
  collection: ClauseCollection,
  contractId: string,
  clauses: InsertValues<ClauseCollection>[],
): Promise<void> {
  const storedClauses = await findRecords(transaction, collection, { contractId });
  const remainingIds = new Set(storedClauses.map(({ id }) => id));

  for (const [index, clause] of clauses.entries()) {
    if (clause.id && remainingIds.has(clause.id)) {
      remainingIds.delete(clause.id);
      await updateRecord(transaction, collection, clause.id, clause);
    } else {
      const { isCreated } = await insertRecord(transaction, collection, clause);
      if (!isCreated) {
        throw createFieldError(`${collection}.${index}.id`, 'This id is already used');
      }
    }
  }
  for (const id of remainingIds) await deleteRecord(transaction, collection, id);
}

async function saveClauses(
  transaction: Transaction,
  { id: contractId }: Contract,
  { options, exits }: Pick<ContractInput, ClauseCollection>,
): Promise<void> {
  if (options) {
    await replaceClauses(
      transaction,
      'options',
      contractId,
      options.map((option) => ({ ...option, contractId })),
    );
  }
  if (exits) {
    await replaceClauses(
      transaction,
      'exits',
      contractId,
      exits.map((exit) => ({ ...exit, contractId })),
    );
  }
}

export async function createContract(
  transaction: Transaction,
  { options, exits, ...terms }: CreateBody<ContractInput>,
): Promise<InsertResult<ContractWithClauses>> {
  const { record, isCreated } = await insertRecord(transaction, 'contracts', terms);
  if (isCreated) await saveClauses(transaction, record, { options, exits });
  return { record: await getContractWithClauses(transaction, record.id), isCreated };
}

export async function updateContract(
  transaction: Transaction,
  id: string,
  { options, exits, ...terms }: UpdateBody<ContractInput>,
): Promise<ContractWithClauses> {
  const record = await updateRecord(transaction, 'contracts', id, terms);
  await saveClauses(transaction, record, { options, exits });

  // The schema validated the options in the body; these may be stored ones that it omitted.
  const contract = await getContractWithClauses(transaction, id);
  const [optionError] = contract.options.flatMap((option) =>
    validateOptionDates(option, contract.guaranteedEndDate),
  );
  if (optionError) throw createFieldError('guaranteedEndDate', optionError.message);
  return contract;
}

/** Runs after the write, so that a missing contract or a stale version is reported first. */
async function assertOptionDates(transaction: Transaction, option: ContractOption): Promise<void> {
  const contract = await getRecord(transaction, 'contracts', option.contractId);
  const fieldErrors = validateOptionDates(option, contract.guaranteedEndDate);
  if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
}

export async function createOption(
  transaction: Transaction,
  body: CreateBody<OptionInput>,
): Promise<InsertResult<ContractOption>> {
  const result = await insertRecord(transaction, 'options', body);
  await assertOptionDates(transaction, result.record);
  return result;
}

export async function updateOption(
  transaction: Transaction,
  id: string,
  body: UpdateBody<OptionInput>,
): Promise<ContractOption> {
  const option = await updateRecord(transaction, 'options', id, body);
  await assertOptionDates(transaction, option);
  return option;
}
