import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { ApiResult } from '@/services/api-result';

import { useServices } from '../use-services';

/** What `<EditorLayout>` needs. */
export interface EditorState {
  handleSave(): Promise<void>;
  hasErrors: boolean;
  /** Deletes the record after a confirmation; absent when it cannot be deleted here. */
  handleDelete?: () => Promise<void>;
  /** True when the record was deleted on another device. */
  isDeleted?: boolean;
  /** Set after a conflict reloaded the form. Puts back the fields that the user had changed. */
  handleRestoreChanges?: () => void;
}

export interface Editor<Values extends FieldValues, Output> extends EditorState {
  form: UseFormReturn<Values, unknown, Output>;
  /** Leaves the editor without asking about unsaved changes. */
  closeEditor(): void;
}

export type EditorOf<Schema extends z.ZodType<unknown, FieldValues>> = Editor<
  z.input<Schema>,
  z.output<Schema>
>;

interface EditorOptions<Values extends FieldValues, Output, Saved> {
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  /** True while typed values are held outside the form. Leaving then asks first too. */
  hasDetachedChanges?: boolean;
  saveValues(values: NoInfer<Output>): Promise<ApiResult<Saved>>;
  /** Runs after the editor has closed. */
  onSaved?(saved: Saved): unknown;
  /** Handles STALE_RECORD in place of the error toast. */
  onConflict?(form: NoInfer<UseFormReturn<Values, unknown, Output>>): void;
}

/** A validated form on a stack screen. Saving closes it; leaving with unsaved changes asks first. */
export function useEditor<Values extends FieldValues, Output, Saved>({
  schema,
  initialValues,
  hasDetachedChanges = false,
  saveValues,
  onSaved,
  onConflict,
}: EditorOptions<Values, Output, Saved>): Editor<Values, Output> {
  const { feedback } = useServices();
  const navigation = useNavigation();
  const isClosing = useRef(false);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
  });
  const { dirtyFields, errors } = form.formState;
  const hasUnsavedChanges = hasDetachedChanges || Object.keys(dirtyFields).length > 0;

  usePreventRemove(hasUnsavedChanges, async ({ data: { action } }) => {
    const mayLeave =
      isClosing.current ||
      (await feedback.requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(action);
  });

  function closeEditor(): void {
    isClosing.current = true;
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function submitValues(values: Output): Promise<void> {
    const result = await saveValues(values);
    if (result.ok) {
      closeEditor();
      void onSaved?.(result.data);
    } else if (result.error.code === 'STALE_RECORD' && onConflict) {
      onConflict(form);
    } else {
      for (const { path, message } of result.error.fieldErrors ?? []) {
        form.setError(path as Path<Values>, { message });
      }
      feedback.showError(result.error, handleSave);
    }
  }

  function handleSave(): Promise<void> {
    return form.handleSubmit(submitValues)();
  }

  return { form, closeEditor, handleSave, hasErrors: Object.keys(errors).length > 0 };
}
