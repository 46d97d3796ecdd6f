import {
  assignColumn,
  type ColumnMapping,
  type ImportField,
  type ImportOptions,
  type ImportResult,
  MISSING_CHOICE_MESSAGES,
} from '@openside/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import type { ImportStep } from '@/constants/labels/imports';
import type { PickedFile } from '@/platform/document-picker';

import { useServices } from '../use-services';
import { type ImportUpload, useImportUpload } from './use-import-upload';

const INITIAL_OPTIONS: ImportOptions = { sport: 'rugby', defaultClubCountry: 'FR' };

/** The real run repeats `file` and `options`, so it saves what `result` previewed. */
interface DryRun {
  file: PickedFile;
  options: ImportOptions;
  result: ImportResult;
}

export interface ImportScreenState {
  step: ImportStep;
  control: Control<ImportOptions>;
  upload: ImportUpload;
  dryRun: DryRun | null;
  columnMapping: ColumnMapping;
  /** The result of the real run. */
  finalResult: ImportResult | null;
  handlePickFile(): Promise<void>;
  handleSelectSheet(sheetName: string): void;
  handleAssignColumn(columnIndex: number, field: ImportField | null): void;
  handleSwapNames(): void;
  handlePrevious(): void;
  handleContinue(): Promise<void>;
  handleImport(): Promise<void>;
}

function useLeaveConfirmation(isEnabled: boolean, isImporting: boolean): void {
  const { feedback } = useServices();
  const navigation = useNavigation();
  usePreventRemove(isEnabled, async ({ data: { action } }) => {
    const mayLeave = await feedback.requestConfirmation({
      title: 'Leave the import?',
      message: isImporting
        ? 'It may still finish, but you will not see its result.'
        : 'Nothing has been imported yet.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (mayLeave) navigation.dispatch(action);
  });
}

export function useImportScreen(): ImportScreenState {
  const { imports } = useServices();
  const upload = useImportUpload();
  const form = useForm<ImportOptions>({ defaultValues: INITIAL_OPTIONS });
  const [step, setStep] = useState<ImportStep>('file');
  const [dryRun, setDryRun] = useState<DryRun | null>(null);
  const [columnMapping, setColumnMapping] = useState<ColumnMapping>([]);
  const [finalResult, setFinalResult] = useState<ImportResult | null>(null);

  const currentFile = dryRun?.file;
  useEffect(() => () => currentFile?.deleteCopy(), [currentFile]);
  useLeaveConfirmation(dryRun !== null && finalResult === null, upload.status?.dryRun === false);

  async function checkFile(file: PickedFile, options: ImportOptions): Promise<ImportResult | null> {
    const result = await upload.sendRequest({ file, options, dryRun: true });
    if (result) {
      setDryRun({ file, options, result });
      setColumnMapping(result.columnMapping);
    }
    return result;
  }

  async function handlePickFile(): Promise<void> {
    const file = await imports.pickSpreadsheet();
    if (!file) return;
    const options = { ...INITIAL_OPTIONS, sport: form.getValues('sport') };
    if (!(await checkFile(file, options))) return file.deleteCopy();
    form.reset(options);
    setStep('columns');
  }

  async function submitStep(values: ImportOptions): Promise<void> {
    if (!dryRun) return;
    if (step === 'file') {
      upload.resetUpload();
      return setStep('columns');
    }
    const { sheetName, nameOrder } = dryRun.options;
    const result = await checkFile(dryRun.file, { ...values, sheetName, nameOrder, columnMapping });
    if (!result) return;
    if (step === 'columns' && result.requiredChoices.length > 0) return setStep('details');
    for (const choice of result.missingChoices) {
      form.setError(choice, { message: MISSING_CHOICE_MESSAGES[choice] });
    }
    if (result.missingChoices.length === 0) setStep('preview');
  }

  function handlePrevious(): void {
    upload.resetUpload();
    if (step === 'preview' && dryRun?.result.requiredChoices.length) setStep('details');
    else setStep(step === 'columns' ? 'file' : 'columns');
  }

  return {
    step,
    control: form.control,
    upload,
    dryRun,
    columnMapping,
    finalResult,
    handlePickFile,
    handleSelectSheet(sheetName) {
      if (dryRun) void checkFile(dryRun.file, { ...form.getValues(), sheetName });
    },
    handleAssignColumn: (columnIndex, field) =>
      setColumnMapping(assignColumn(columnMapping, columnIndex, field)),
    handleSwapNames() {
      // A new request would abort a real run in flight.
      if (!dryRun || upload.status) return;
      const nameOrder = dryRun.result.nameOrder === 'first_last' ? 'last_first' : 'first_last';
      void checkFile(dryRun.file, { ...dryRun.options, nameOrder });
    },
    handlePrevious,
    handleContinue: () => form.handleSubmit(submitStep)(),
    async handleImport() {
      if (dryRun) setFinalResult(await upload.sendRequest({ ...dryRun, dryRun: false }));
    },
  };
}
