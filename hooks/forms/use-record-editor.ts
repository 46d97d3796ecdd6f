import type { RecordTypes, Replica } from '@openside/domain';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import type { ApiResult } from '@/services/api-result';
import { CONFLICT_MESSAGE } from '@/services/error-messages';
import type { OnlineCollection } from '@/services/record-service';

import { useRecord } from '../use-replica';
import { useServices } from '../use-services';
import { applyFormEdit, type FormEdit, getChangedFieldNames, hasEqualContent } from './form-values';
import { type Editor, useEditor } from './use-editor';

export { CONFLICT_MESSAGE };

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

  function readSnapshot(): { values: Values; record: RecordTypes[Name] | undefined } {
    const { replica } = stores.records.getState();
    const record = replica[collection].get(id);
    return { values: options.getValues(record, replica), record };
  }

  const [initialSnapshot] = useState(readSnapshot);
  const baseVersion = useRef(initialSnapshot.record?.updatedAt);
  const postedPayloads = useRef(new Set<string>());
  // The edits that conflicts removed from the form, oldest first.
  const [detachedEdits, setDetachedEdits] = useState<FormEdit[]>([]);

  async function updateRecord(
    values: Output,
    updatedAt: string,
  ): Promise<ApiResult<RecordTypes[Name]>> {
    const result = await records.updateRecord(collection, { ...values, id, updatedAt });
    if (result.ok || result.error.code !== 'STALE_RECORD') return result;
    // A conflict with equal values means that the response to an earlier attempt was lost.
    const { record, values: storedValues } = readSnapshot();
    const isSaved = record && hasEqualContent(options.schema.safeParse(storedValues).data, values);
    return isSaved ? { ok: true, data: record } : result;
  }

  async function saveValues(values: Output): Promise<ApiResult<RecordTypes[Name]>> {
    if (baseVersion.current) return updateRecord(values, baseVersion.current);

    postedPayloads.current.add(JSON.stringify(values));
    const result = await records.createRecord(collection, { ...values, id });
    // 200 means that an earlier attempt was stored, possibly with other values than these.
    const mayBeOutdated = result.ok && result.status === 200 && postedPayloads.current.size > 1;
    return mayBeOutdated ? updateRecord(values, result.data.updatedAt) : result;
  }

  function reloadForm(form: Editor<Values, Output>['form']): void {
    const edit = {
      initialValues: form.formState.defaultValues ?? {},
      editedValues: form.getValues(),
    };
    if (getChangedFieldNames(edit).length > 0) setDetachedEdits((edits) => [...edits, edit]);
    else feedback.showToast({ tone: 'info', message: CONFLICT_MESSAGE });
    const { values, record } = readSnapshot();
    baseVersion.current = record?.updatedAt;
    form.reset(values);
  }

  const editor = useEditor({
    schema: options.schema,
    initialValues: initialSnapshot.values,
    hasDetachedChanges: detachedEdits.length > 0,
    saveValues,
    onConflict: reloadForm,
    onSaved(record) {
      feedback.showSuccess(`${noun} saved`);
      return options.onSaved?.(record);
    },
  });

  function restoreChanges(): void {
    const values = detachedEdits.reduce<Values>(applyFormEdit, editor.form.getValues());
    editor.form.reset(values, { keepDefaultValues: true });
    setDetachedEdits([]);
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
    handleRestoreChanges: detachedEdits.length > 0 ? restoreChanges : undefined,
  };
}
