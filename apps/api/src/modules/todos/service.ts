import type { Todo, TodoInput } from '@openside/domain';

import type { QueryExecutor, Transaction } from '../../db/database';
import {
  createNotFoundError,
  deleteRecord,
  findRecord,
  insertRecord,
  type InsertResult,
  updateRecord,
} from '../../db/records';
import { ProblemError } from '../../lib/problem-error';
import type { CreateBody, UpdateBody } from '../../lib/record-schemas';

/** To-dos are private: another agent's to-do is indistinguishable from a missing one. */
export async function getOwnTodo(
  executor: QueryExecutor,
  id: string,
  agentId: string,
): Promise<Todo> {
  const todo = await findRecord(executor, 'todos', id);
  if (todo?.agentId !== agentId) throw createNotFoundError('todos', id);
  return todo;
}

export async function createTodo(
  transaction: Transaction,
  body: CreateBody<TodoInput>,
  agentId: string,
): Promise<InsertResult<Todo>> {
  const result = await insertRecord(transaction, 'todos', { ...body, agentId });
  if (result.record.agentId !== agentId) {
    throw new ProblemError('DUPLICATE_RECORD', `id ${result.record.id} is already used`);
  }
  return result;
}

export async function updateTodo(
  transaction: Transaction,
  id: string,
  body: UpdateBody<TodoInput>,
  agentId: string,
): Promise<Todo> {
  await getOwnTodo(transaction, id, agentId);
  return updateRecord(transaction, 'todos', id, body);
}

export async function deleteTodo(
  transaction: Transaction,
  id: string,
  agentId: string,
): Promise<void> {
  const todo = await findRecord(transaction, 'todos', id);
  if (todo?.agentId === agentId) await deleteRecord(transaction, 'todos', id);
}
