import {
  type ImportOptions,
  type ImportResult,
  MAX_IMPORT_ROW_COUNT,
  MISSING_CHOICE_MESSAGES,
} from '@openside/domain';

import type { QueryExecutor, Transaction } from '../../db/database';
import { createValidationError } from '../../lib/problem-error';
import { type ImportPlan, planImport } from './import-plan';
import type { ParsedFile } from './parse-file';
import { insertPlannedRecords, readStoredIdentities } from './repository';

const MAX_PREVIEW_ROW_COUNT = 1_000;

async function prepareImport(
  executor: QueryExecutor,
  { clientRows, rowErrors, ...fileSummary }: ParsedFile,
  options: ImportOptions,
): Promise<{ plan: ImportPlan; result: ImportResult }> {
  const stored = await readStoredIdentities(executor);
  const plan = planImport(clientRows, stored, options.defaultClubCountry);
  const { newClients, newClubs, duplicates, needsClubCountry } = plan;
  const requiredChoices = [...fileSummary.requiredChoices];
  if (needsClubCountry) requiredChoices.push('defaultClubCountry');

  const result: ImportResult = {
    ...fileSummary,
    requiredChoices,
    missingChoices: requiredChoices.filter(
      // `columnMapping` is required only when the mapping in use has no name column.
      (choice) => choice === 'columnMapping' || options[choice] === undefined,
    ),
    createdCount: newClients.length,
    contractCount: newClients.filter(({ row }) => row.contract).length,
    duplicateCount: duplicates.length,
    rowErrorCount: rowErrors.length,
    newClubs: newClubs.map(({ name, country }) => ({ name, country })),
    preview: newClients
      .slice(0, MAX_PREVIEW_ROW_COUNT)
      .map(({ row: { clubCountry, ...previewRow } }) => previewRow),
    duplicates: duplicates.slice(0, MAX_PREVIEW_ROW_COUNT),
    rowErrors: rowErrors.slice(0, MAX_IMPORT_ROW_COUNT),
  };
  return { plan, result };
}

export async function previewImport(
  executor: QueryExecutor,
  parsedFile: ParsedFile,
  options: ImportOptions,
): Promise<ImportResult> {
  return (await prepareImport(executor, parsedFile, options)).result;
}

/** Plans under the write lock, so that concurrent imports of one file create each client once. */
export async function commitImport(
  transaction: Transaction,
  parsedFile: ParsedFile,
  options: ImportOptions,
  ownerAgentId: string,
): Promise<ImportResult> {
  const { plan, result } = await prepareImport(transaction, parsedFile, options);
  if (result.missingChoices.length > 0) {
    throw createValidationError(
      result.missingChoices.map((path) => ({ path, message: MISSING_CHOICE_MESSAGES[path] })),
    );
  }
  await insertPlannedRecords(transaction, plan, ownerAgentId);
  return result;
}
