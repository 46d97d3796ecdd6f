import type { ReactElement } from 'react';

import { ClientField } from '@/components/clients/client-field';
import { DateField } from '@/components/forms/date-field';
import { EditorLayout } from '@/components/forms/editor-layout';
import { TextField } from '@/components/forms/text-field';
import { useTodoEditor } from '@/hooks/todos/use-todo-editor';
import type { StackScreenProps } from '@/navigation/param-lists';

export function TodoEditorScreen({ route }: StackScreenProps<'TodoEditor'>): ReactElement {
  const editor = useTodoEditor(route.params);
  const { control } = editor.form;
  const isNew = route.params.todoId === undefined;

  return (
    <EditorLayout
      title={isNew ? 'New to-do' : 'Edit to-do'}
      subtitle="Only you see your to-dos"
      worksOffline
      editor={editor}
    >
      <TextField control={control} name="text" label="To-do" multiline autoFocus={isNew} />
      <DateField control={control} name="dueDate" label="Due date" isOptional />
      <ClientField control={control} name="clientId" label="Client" isOptional />
    </EditorLayout>
  );
}
