import { compareNullableStrings, compareStrings, type Todo } from '@openside/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { type OverlaidRecord, overlayPendingEdits } from '@/stores/selectors/pending-edits';

import { useReplica } from '../use-replica';
import { useServices } from '../use-services';
import { useToday } from '../use-today';

export type TodoItem = OverlaidRecord<Todo>;

interface Todos {
  /** Due today or overdue, oldest first. */
  dueItems: TodoItem[];
  /** Future ones by date, then undated ones. */
  laterItems: TodoItem[];
  /** Latest change first. */
  doneItems: TodoItem[];
  toggleTodo(todo: Todo): Promise<void>;
}

function compareByDueDate({ record: left }: TodoItem, { record: right }: TodoItem): number {
  return (
    compareNullableStrings(left.dueDate, right.dueDate) || compareStrings(left.text, right.text)
  );
}

/** A pending edit is the latest one, although its `updatedAt` is that of its base version. */
function compareByLatestChange(left: TodoItem, right: TodoItem): number {
  return (
    Number(right.isPending) - Number(left.isPending) ||
    compareStrings(right.record.updatedAt, left.record.updatedAt)
  );
}

export function useTodos(): Todos {
  const { stores, feedback, queuedEdits } = useServices();
  const today = useToday();
  const todos = useReplica((replica) => replica.todos);
  const pendingMutations = useStore(stores.queue, (state) => state.pendingMutations);
  const { openItems, doneItems } = useMemo(() => {
    const items = overlayPendingEdits('todos', todos.values(), pendingMutations);
    return {
      openItems: items.filter(({ record }) => !record.done).sort(compareByDueDate),
      doneItems: items.filter(({ record }) => record.done).sort(compareByLatestChange),
    };
  }, [todos, pendingMutations]);
  const dueItems = openItems.filter(
    ({ record }) => record.dueDate !== null && record.dueDate <= today,
  );

  function reopenTodo(todo: Todo): Promise<void> {
    return feedback.runAction(() => queuedEdits.updateTodo({ ...todo, done: false }));
  }

  function completeTodo(todo: Todo): Promise<void> {
    return feedback.runAction(
      () => queuedEdits.updateTodo({ ...todo, done: true }),
      () =>
        feedback.showToast({
          tone: 'success',
          message: 'To-do done',
          action: { label: 'Undo', onPress: () => reopenTodo(todo) },
        }),
    );
  }

  return {
    dueItems,
    laterItems: openItems.slice(dueItems.length),
    doneItems,
    toggleTodo: (todo) => (todo.done ? reopenTodo(todo) : completeTodo(todo)),
  };
}
