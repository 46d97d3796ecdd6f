import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { TEST_START_TIME } from '../../../test/constants';
import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();
let agent;
beforeEach(async () => {
  agent = await server.createAdmin();
});

test('both levels default to the level of the club', async () => {
  const competition = await agent.createCompetition({ level: 3 });
  const club = await agent.createClub({ competitionId: competition.id });
  const { minLevel, maxLevel } = await agent.createOpportunity({ clubId: club.id });
  assert.deepEqual([minLevel, maxLevel], [3, 3]);
});

test('minLevel above maxLevel is a field error', async () => {
  const opportunity = await agent.createOpportunity();
  const { body } = await agent.put(`/opportunities/${opportunity.id}`, {
    ...opportunity,
    minLevel: 3,
    maxLevel: 2,
  });
  assert.equal(body.fieldErrors[0].path, 'maxLevel');
});

for (const [description, method] of [
  ['submission', 'createSubmission'],
  ['list', 'createList'],
]) {
  test(`the club of an opportunity with a ${description} cannot change`, async () => {
    const opportunity = await agent.createOpportunity();
    await agent[method]({ opportunityId: opportunity.id, clubId: opportunity.clubId });
    const { id: clubId } = await agent.createClub({ name: 'US Belcastel' });
    const { body } = await agent.put(`/opportunities/${opportunity.id}`, {
      ...opportunity,
      clubId,
    });
    assert.equal(body.fieldErrors[0].path, 'clubId');
  });
}

test('one of two concurrent submissions of a player is refused as a duplicate', async () => {
  const colleague = await server.createAgent();
  const values = {
    opportunityId: (await agent.createOpportunity()).id,
    clientId: (await agent.createClient()).id,
  };
  const responses = await Promise.all(
    [agent, colleague].map((caller) => caller.post('/submissions', values)),
  );
  assert.deepEqual(responses.map(({ status, body }) => [status, body.code]).sort(), [
    [201, undefined],
    [409, 'DUPLICATE_SUBMISSION'],
  ]);
});

test('a closed opportunity refuses a new submission', async () => {
  const { id: opportunityId } = await agent.createOpportunity({ status: 'closed' });
  const { id: clientId } = await agent.createClient();
  const { body } = await agent.post('/submissions', { opportunityId, clientId });
  assert.equal(body.code, 'OPPORTUNITY_CLOSED');
  assert.deepEqual(await agent.getItems('/submissions'), []);
});

test('a closed opportunity accepts an answer', async () => {
  const opportunity = await agent.createOpportunity();
  const submission = await agent.createSubmission({ opportunityId: opportunity.id });
  await agent.put(`/opportunities/${opportunity.id}`, { ...opportunity, status: 'closed' });
  const { answeredAt } = await agent.updateSubmission(submission, { status: 'rejected' });
  assert.equal(answeredAt, TEST_START_TIME);
});

test('an archived client cannot be put forward', async () => {
  const { id: opportunityId } = await agent.createOpportunity();
  const { id: clientId } = await agent.createClient({ archived: true });
  assert.equal((await agent.post('/submissions', { opportunityId, clientId })).status, 400);
});

test('an answer posts to the feed only when its status or comment changes', async () => {
  let submission = await agent.createSubmission();
  for (const changes of [
    { status: 'no_answer' },
    { status: 'interested' },
    {},
    { clubComment: 'Call us' },
  ]) {
    submission = await agent.updateSubmission(submission, changes);
  }
  const items = await agent.getItems('/feed');
  assert.deepEqual(
    items.map(({ answerStatus, answerComment }) => [answerStatus, answerComment]),
    [
      ['interested', 'Call us'],
      ['interested', null],
    ],
  );
});

test('going back from an answer clears answeredAt', async () => {
  const submission = await agent.createSubmission({ status: 'interested' });
  assert.equal(
    (await agent.updateSubmission(submission, { status: 'put_forward' })).answeredAt,
    null,
  );
});

test('deleting a submission removes its player from the lists of that opportunity only', async () => {
  const { id: opportunityId, clubId } = await agent.createOpportunity();
  const submission = await agent.createSubmission({ opportunityId });
  const clientIds = [submission.clientId];
  const linkedList = await agent.createList({ clubId, opportunityId, clientIds });
  const otherList = await agent.createList({ clubId, clientIds });

  await agent.delete(`/submissions/${submission.id}`);

  assert.equal((await agent.getItems(`/lists/${linkedList.id}/entries`)).length, 0);
  assert.equal((await agent.getItems(`/lists/${otherList.id}/entries`)).length, 1);
});
