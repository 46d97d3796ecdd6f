import type { RecordTypes, Replica } from '@openside/domain';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import type { ApiResult } from '@/services/api-result';
import type { OnlineCollection } from '@/services/record-service';

import { useRecord } from '../use-replica';
import { useServices } from '../use-services';
import { type Editor, useEditor } from './use-editor';

export { CONFLICT_MESSAGE } from '@/services/error-messages';

interface RecordEditorOptions<Name extends OnlineCollection, Values, Output> {
  collection: Name;
  schema: z.ZodType<Output, Values>;
  /** The record type in the user's words, for example "Contract". */
  noun: string;
  /** The record to edit; undefined for a new one. */
  recordId: string | undefined;
  /** The id that a new record gets; random when omitted. */
  newRecordId?: string;
  /** Returns the form's values for `record`, or for a new record when it is undefined. */
  getValues(record: RecordTypes[Name] | undefined, replica: Replica): NoInfer<Values>;
  /** The message of the delete confirmation. Without it the editor does not offer deletion. */
  deletionWarning?: string;
  /** Runs after the editor has closed and confirmed the save in a toast. */
  onSaved?(record: RecordTypes[Name]): unknown;
}

function getChangedValues(values: FieldValues, initialValues: FieldValues = {}): FieldValues {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  );
}

/**
 * Creates or updates one record. The form keeps the values and the version that it was opened
 * with, so a sync neither overwrites typing nor makes a stale form look current.
 */
export function useRecordEditor<
  Name extends OnlineCollection,
  Values extends FieldValues,
  Output extends Partial<RecordTypes[Name]>,
>(
  options: RecordEditorOptions<Name, Values, Output>,
): Editor<Values, Output> & { recordId: string } {
  const { collection, noun, deletionWarning } = options;
  const { adapters, stores, feedback, records } = useServices();
  const [id] = useState(
    () => options.recordId ?? options.newRecordId ?? adapters.random.createUuid(),
  );
  const isNew = options.recordId === undefined;
  const isStored = useRecord(collection, id) !== undefined;

  function readSnapshot(): { values: Values; updatedAt: string | undefined } {
    const { replica } = stores.records.getState();
    const record = replica[collection].get(id);
    return { values: options.getValues(record, replica), updatedAt: record?.updatedAt };
  }

  const [initialSnapshot] = useState(readSnapshot);
  const baseVersion = useRef(initialSnapshot.updatedAt);
  const postedPayloads = useRef(new Set<string>());
  const [discardedValues, setDiscardedValues] = useState<FieldValues | null>(null);

  async function saveValues(values: Output): Promise<ApiResult<RecordTypes[Name]>> {
    if (baseVersion.current) {
      return records.updateRecord(collection, { ...values, id, updatedAt: baseVersion.current });
    }

    postedPayloads.current.add(JSON.stringify(values));
    const result = await records.createRecord(collection, { ...values, id });
    // 200 means that an earlier attempt was stored, possibly with other values than these.
    const mayBeOutdated = result.ok && result.status === 200 && postedPayloads.current.size > 1;
    return mayBeOutdated
      ? records.updateRecord(collection, { ...values, id, updatedAt: result.data.updatedAt })
      : result;
  }

  function reloadForm(form: Editor<Values, Output>['form']): void {
    setDiscardedValues(getChangedValues(form.getValues(), form.formState.defaultValues));
    const { values, updatedAt } = readSnapshot();
    baseVersion.current = updatedAt;
    form.reset(values);
  }

  const editor = useEditor({
    schema: options.schema,
    initialValues: initialSnapshot.values,
    saveValues,
    onConflict: reloadForm,
    onSaved(record) {
      feedback.showSuccess(`${noun} saved`);
      return options.onSaved?.(record);
    },
  });

  function restoreChanges(): void {
    editor.form.reset(
      { ...editor.form.getValues(), ...discardedValues },
      { keepDefaultValues: true },
    );
    setDiscardedValues(null);
  }

  function deleteRecord(): Promise<void> {
    return feedback.runDeletion({
      noun,
      warning: deletionWarning,
      deleteRecord: () => records.deleteRecord(collection, id),
      onDeleted: editor.closeEditor,
    });
  }

  return {
    ...editor,
    recordId: id,
    isDeleted: !isNew && !isStored,
    handleDelete: !isNew && deletionWarning ? deleteRecord : undefined,
    handleRestoreChanges: discardedValues ? restoreChanges : undefined,
  };
}
