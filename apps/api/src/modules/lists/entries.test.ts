import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { setUpTestServer } from '../../../test/test-server';
import { clients } from '../../db/tables';

const server = await setUpTestServer();
let agent;
beforeEach(async () => {
  agent = await server.createAdmin();
});

async function createClientIds(clientCount) {
  const rows = Array.from({ length: clientCount }, (_, index) => ({
    id: randomUUID(),
    type: 'player',
    firstName: '',
    lastName: `Player ${index}`,
    nationality: [],
    positions: [],
    jiffStatus: 'unknown',
    archived: false,
    ownerAgentId: agent.agent.id,
  }));
  await server.database.runWriteTransaction((transaction) =>
    transaction.insert(clients).values(rows),
  );
  return rows.map(({ id }) => id);
}

async function getClientIds(path) {
  return (await agent.getItems(path)).map(({ clientId }) => clientId);
}

async function createEntriesPath(values) {
  return `/lists/${(await agent.createList(values)).id}/entries`;
}

test('added clients are appended, and repeated ones are ignored', async () => {
  const [first, second, third] = await createClientIds(3);
  const path = await createEntriesPath({ clientIds: [second] });
  await agent.post(path, { clientIds: [third, second, first, third] });
  assert.deepEqual(await getClientIds(path), [second, third, first]);
});

test('a client added after a removal goes last', async () => {
  const [first, second, third] = await createClientIds(3);
  const path = await createEntriesPath({ clientIds: [first, second, third] });
  await agent.delete(`${path}/${first}`);
  await agent.post(path, { clientIds: [first] });
  assert.deepEqual(await getClientIds(path), [second, third, first]);
});

test('PUT stores the new order', async () => {
  const [first, second, third] = await createClientIds(3);
  const path = await createEntriesPath({ clientIds: [first, second, third] });
  await agent.put(path, { clientIds: [third, first, second] });
  assert.deepEqual(await getClientIds(path), [third, first, second]);
});

test('an order that is not exactly the current set is a conflict', async () => {
  const [first, second, third] = await createClientIds(3);
  const path = await createEntriesPath({ clientIds: [first, second] });
  for (const clientIds of [[first], [first, first], [first, third], [first, second, third]]) {
    assert.equal((await agent.put(path, { clientIds })).status, 409);
  }
});

test('PUT of a list adds and orders entries only when it has clientIds', async () => {
  const [first, second, third] = await createClientIds(3);
  const list = await agent.createList({ clientIds: [first, second] });
  const { body } = await agent.put(`/lists/${list.id}`, {
    ...list,
    clientIds: [third, second, first],
  });
  await agent.put(`/lists/${list.id}`, { ...body, name: 'Renamed' });
  assert.deepEqual(await getClientIds(`/lists/${list.id}/entries`), [third, second, first]);
});

test('PUT of a list is 409 when clientIds omits a player that a colleague added', async () => {
  const [first, second] = await createClientIds(2);
  const list = await agent.createList({ clientIds: [first] });
  await (await server.createAgent()).post(`/lists/${list.id}/entries`, { clientIds: [second] });
  const { status } = await agent.put(`/lists/${list.id}`, { ...list, clientIds: [first] });
  assert.deepEqual(
    [status, await getClientIds(`/lists/${list.id}/entries`)],
    [409, [first, second]],
  );
});

test('marking a list as sent does not conflict with an earlier addition and reorder', async () => {
  const [first, second] = await createClientIds(2);
  const list = await agent.createList({ clientIds: [first] });
  await agent.post(`/lists/${list.id}/entries`, { clientIds: [second] });
  await agent.put(`/lists/${list.id}/entries`, { clientIds: [second, first] });
  assert.equal((await agent.put(`/lists/${list.id}`, { ...list, status: 'sent' })).status, 200);
});

test('a list refuses its 201st entry', async () => {
  const [extraId, ...clientIds] = await createClientIds(201);
  const path = await createEntriesPath({ clientIds });
  const { body } = await agent.post(path, { clientIds: [extraId] });
  assert.equal(body.fieldErrors[0].message, 'A list holds at most 200 players');
});

test('a list with an archived or unknown client is not created', async () => {
  const { id: clubId } = await agent.createClub();
  for (const clientId of [(await agent.createClient({ archived: true })).id, randomUUID()]) {
    const { body } = await agent.post('/lists', { clubId, name: 'Hookers', clientIds: [clientId] });
    assert.equal(body.fieldErrors[0].path, 'clientIds');
  }
  assert.deepEqual(await agent.getItems('/lists'), []);
});

test('adding to a linked list creates the missing submissions and keeps the others', async () => {
  const [submittedId, newId] = await createClientIds(2);
  const { id: opportunityId, clubId } = await agent.createOpportunity();
  const submission = await agent.createSubmission({ opportunityId, clientId: submittedId });
  const path = await createEntriesPath({ clubId, opportunityId });

  await agent.post(path, { clientIds: [submittedId, newId] });

  assert.deepEqual(await agent.getItems(`/submissions?clientId=${submittedId}`), [submission]);
  assert.deepEqual(await getClientIds(`/submissions?clientId=${newId}`), [newId]);
});

test('linking a list to an opportunity puts its players forward', async () => {
  const clientIds = await createClientIds(1);
  const { id: opportunityId, clubId } = await agent.createOpportunity();
  const list = await agent.createList({ clubId, clientIds });
  await agent.put(`/lists/${list.id}`, { ...list, opportunityId });
  assert.deepEqual(await getClientIds('/submissions'), clientIds);
});

test('the list of a closed opportunity refuses a player who was not put forward', async () => {
  const { id: opportunityId, clubId } = await agent.createOpportunity({ status: 'closed' });
  const path = await createEntriesPath({ clubId, opportunityId });
  const { body } = await agent.post(path, { clientIds: await createClientIds(1) });
  assert.equal(body.code, 'OPPORTUNITY_CLOSED');
  assert.deepEqual(await getClientIds(path), []);
});
