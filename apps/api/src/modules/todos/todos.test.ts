import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();
let owner;
let admin;
let todo;
beforeEach(async () => {
  owner = await server.createAgent();
  admin = await server.createAdmin();
  todo = await owner.createTodo();
});

test('another agent cannot read a to-do', async () => {
  assert.deepEqual(await admin.getItems('/todos'), []);
  assert.equal((await admin.get(`/todos/${todo.id}`)).status, 404);
});

test('posting the id of another agent’s to-do does not return it', async () => {
  assert.equal((await admin.post('/todos', { id: todo.id, text: 'Mine' })).status, 409);
});

test('another agent cannot change or delete a to-do', async () => {
  await admin.put(`/todos/${todo.id}`, { ...todo, done: true });
  await admin.delete(`/todos/${todo.id}`);
  assert.deepEqual(await owner.getItems('/todos'), [todo]);
});
