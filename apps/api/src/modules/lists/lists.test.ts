import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { LIST_STATUSES } from '@openside/domain';

import { TEST_START_TIME } from '../../../test/constants';
import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();
let agent;
beforeEach(async () => {
  agent = await server.createAdmin();
});

async function updateList(list, changes) {
  return (await agent.put(`/lists/${list.id}`, { ...list, ...changes })).body;
}

for (const [index, status] of LIST_STATUSES.entries()) {
  for (const earlierStatus of LIST_STATUSES.slice(0, index)) {
    test(`a list cannot go back from ${status} to ${earlierStatus}`, async () => {
      const problem = await updateList(await agent.createList({ status }), {
        status: earlierStatus,
      });
      assert.equal(problem.code, 'INVALID_STATUS_TRANSITION');
    });
  }
}

test('a draft marked as opened gets both timestamps and posts to the feed', async () => {
  const list = await updateList(await agent.createList(), { status: 'opened' });
  const items = await agent.getItems('/feed');
  assert.deepEqual([list.sentAt, list.openedAt], [TEST_START_TIME, TEST_START_TIME]);
  assert.deepEqual(
    items.map(({ kind, refId }) => [kind, refId]),
    [['list_opened', list.id]],
  );
});

test('a list must be for the club of its opportunity', async () => {
  const { id: opportunityId } = await agent.createOpportunity();
  const { id: clubId } = await agent.createClub({ name: 'US Belcastel' });
  const { body } = await agent.post('/lists', { name: 'Hookers', clubId, opportunityId });
  assert.equal(body.fieldErrors[0].path, 'clubId');
});

test('the club of a sent list cannot change', async () => {
  const list = await agent.createList({ status: 'sent' });
  const { id: clubId } = await agent.createClub({ name: 'US Belcastel' });
  assert.equal((await updateList(list, { clubId })).fieldErrors[0].path, 'clubId');
});

test('an answer moves only the linked, sent or opened lists that hold its player', async () => {
  const { id: opportunityId, clubId } = await agent.createOpportunity();
  const submission = await agent.createSubmission({ opportunityId });
  const values = { clubId, opportunityId, clientIds: [submission.clientId], status: 'sent' };
  const lists = await Promise.all(
    [{}, { status: 'opened' }, { status: 'draft' }, { clientIds: [] }, { opportunityId: null }].map(
      (overrides) => agent.createList({ ...values, ...overrides }),
    ),
  );

  await agent.put(`/submissions/${submission.id}`, { ...submission, status: 'rejected' });

  const statuses = (await Promise.all(lists.map(agent.reloadList))).map(({ status }) => status);
  assert.deepEqual(statuses, ['answered', 'answered', 'draft', 'sent', 'sent']);
});

test('a new link lasts 30 days and marks a draft as sent', async () => {
  const list = await agent.createList();
  const { body: link } = await agent.post(`/lists/${list.id}/links`);
  const { status, linkExpiresAt } = await agent.reloadList(list);
  assert.equal(link.expiresAt, '2025-03-31T10:00:00.000Z');
  assert.deepEqual([status, linkExpiresAt], ['sent', link.expiresAt]);
});

test('a new link leaves an answered list answered', async () => {
  const list = await agent.createList({ status: 'answered' });
  await agent.post(`/lists/${list.id}/links`);
  assert.equal((await agent.reloadList(list)).status, 'answered');
});
