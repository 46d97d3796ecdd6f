import { type Todo, type TodoInput, todoInputSchema } from '@openside/domain';

import type { StackParamList } from '@/navigation/param-lists';
import type { ApiResult } from '@/services/api-result';

import { type EditorOf, useEditor } from '../forms/use-editor';
import { useQueuedRecord } from '../forms/use-queued-record';
import { useCurrentAgent } from '../use-current-agent';
import { useServices } from '../use-services';
import { useToday } from '../use-today';

export function useTodoEditor({
  todoId,
  clientId,
  rejectedMutationId,
}: StackParamList['TodoEditor']): EditorOf<typeof todoInputSchema> {
  const { feedback, queuedEdits } = useServices();
  const agent = useCurrentAgent();
  const today = useToday();
  const { record: todo, saveEdit } = useQueuedRecord('todos', todoId, rejectedMutationId);

  function saveValues(values: TodoInput): Promise<ApiResult<null>> {
    return todo
      ? saveEdit({ collection: 'todos', record: { ...todo, ...values } })
      : queuedEdits.createTodo(values, agent.id);
  }

  const editor = useEditor({
    schema: todoInputSchema,
    initialValues: todo ?? { text: '', dueDate: today, clientId: clientId ?? null },
    saveValues,
  });

  function deleteTodo(record: Todo): Promise<void> {
    return feedback.runDeletion({
      noun: 'To-do',
      deleteRecord: () => queuedEdits.deleteTodo(record),
      onDeleted: editor.closeEditor,
    });
  }

  return {
    ...editor,
    handleDelete: todo && !rejectedMutationId ? () => deleteTodo(todo) : undefined,
  };
}
