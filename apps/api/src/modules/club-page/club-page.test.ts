import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { DAY_MS } from '@openside/domain';

import { TEST_START_TIME } from '../../../test/constants';
import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer({ LOG_LEVEL: 'info' });
let agent;
let client;
let list;
let url;
beforeEach(async () => {
  agent = await server.createAdmin({ email: 'claire@atlas.example' });
  client = await agent.createClient({ firstName: 'Léo', lastName: 'Barrère' });
  const { id: opportunityId, clubId } = await agent.createOpportunity();
  list = await agent.createList({
    name: 'Barrère for you',
    clubId,
    opportunityId,
    clientIds: [client.id],
  });
  url = await createLinkUrl(list);
});

async function createLinkUrl({ id }) {
  return (await agent.post(`/lists/${id}/links`)).body.url;
}

async function postForm(fields = {}, formUrl = url) {
  const response = await fetch(formUrl, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: response.status, html: await response.text() };
}

async function getSubmission(clientId = client.id) {
  return (await agent.getItems(`/submissions?clientId=${clientId}`))[0];
}

async function getFeedKinds() {
  return (await agent.getItems('/feed')).map(({ kind }) => kind);
}

test('GET and HEAD change nothing', async () => {
  const expectedList = await agent.reloadList(list);
  await fetch(url);
  await fetch(url, { method: 'HEAD' });
  assert.deepEqual(await agent.reloadList(list), expectedList);
  assert.deepEqual(await getFeedKinds(), []);
});

test('GET names the agency but no player, even one in the name of the list', async () => {
  const html = await (await fetch(url)).text();
  assert.match(html, /Atlas Sports/);
  assert.doesNotMatch(html, /Barrère/);
});

test('the page is neither indexed nor cached', async () => {
  const { headers } = await fetch(url);
  assert.deepEqual(
    [headers.get('x-robots-tag'), headers.get('cache-control')],
    ['noindex', 'no-store'],
  );
});

test('the log has the route pattern, not the token', async () => {
  await postForm();
  const log = server.logLines.join('');
  assert.match(log, /\/shared\/:token/);
  assert.ok(!log.includes(url.split('/').at(-1)));
});

test('concurrent openings post one feed item', async () => {
  await Promise.all(Array.from({ length: 8 }, () => postForm()));
  assert.deepEqual(await getFeedKinds(), ['list_opened']);
});

test('the first opening of an answered list is recorded without moving its status back', async () => {
  await agent.updateSubmission(await getSubmission(), { status: 'interested' });
  await postForm();
  const { status, openedAt } = await agent.reloadList(list);
  assert.deepEqual([status, openedAt], ['answered', TEST_START_TIME]);
  assert.deepEqual(await getFeedKinds(), ['list_opened', 'club_answer']);
});

test('the page shows the public profile, with the effective contract end', async () => {
  const { id: clubId } = await agent.createClub({ name: 'US Belcastel' });
  const { id: formerClubId } = await agent.createClub({ name: 'RC Sauveterre' });
  const clientId = client.id;
  await agent.put(`/clients/${clientId}`, {
    ...client,
    positions: ['HOOKER'],
    birthDate: '2000-03-02',
    heightCm: 183,
    weightKg: 104,
    nationality: ['FJ'],
    jiffStatus: 'yes',
    currentClubId: clubId,
  });
  await agent.createContract({
    clientId,
    clubId,
    options: [
      {
        kind: 'extension',
        party: 'club',
        decisionDeadline: '2025-01-31',
        extendsTo: '2026-06-30',
        decision: 'exercised',
      },
    ],
  });
  await agent.createRecord('/eligibilities', { clientId, country: 'FR', status: 'capped' });
  await agent.createRecord('/career-entries', {
    clientId,
    clubId: formerClubId,
    from: '2019-07-01',
    to: '2023-06-30',
  });

  const { html } = await postForm();

  const expectedTexts = [
    'Léo Barrère',
    'Hooker',
    '24',
    '183 cm',
    '104 kg',
    'Fiji',
    'JIFF',
    'France (capped)',
    'US Belcastel',
    '30 Jun 2026',
    '2019–2023',
    'RC Sauveterre',
  ];
  assert.deepEqual(
    expectedTexts.filter((text) => !html.includes(`>${text}<`)),
    [],
  );
});

test('the page contains none of the private fields', async () => {
  const { clubId, opportunityId } = list;
  const clientId = client.id;
  await agent.put(`/clients/${clientId}`, {
    ...client,
    phone: 'secret phone',
    email: 'secret@player.example',
    birthDate: '2000-03-02',
    mandateEndDate: '2031-12-31',
  });
  await agent.createContract({
    clientId,
    clubId,
    salary: 987654.32,
    currency: 'EUR',
    exits: [{ deadline: '2025-05-01', condition: 'secret clause' }],
  });
  await agent.createPermit({ clientId, number: 'secret permit' });
  await agent.createNote({ clientId, body: 'secret client note' });
  await agent.createNote({ opportunityId, body: 'secret opportunity note' });
  await agent.createRecord('/eligibilities', { clientId, country: 'FR', note: 'secret remark' });
  await agent.updateSubmission(await getSubmission(), {
    status: 'interested',
    clubComment: 'secret comment',
  });

  const { html } = await postForm();

  assert.match(html, /Léo Barrère/);
  assert.doesNotMatch(html, /secret|654\.32|2000-03-02|Mar 2000|2031-12-31|Dec 2031|May 2025/);
});

test('the page lists players in list order and omits archived ones', async () => {
  const first = await agent.createClient({ firstName: '', lastName: 'Zago' });
  const archived = await agent.createClient({ lastName: 'Archived' });
  await agent.put(`/lists/${list.id}`, {
    ...(await agent.reloadList(list)),
    clientIds: [first.id, archived.id, client.id],
  });
  await agent.delete(`/clients/${archived.id}`);

  const { html } = await postForm();

  const names = [...html.matchAll(/<h2[^>]*>(.*?)<\/h2>/g)].map(([, name]) => name);
  assert.deepEqual(names, ['Zago', 'Léo Barrère']);
});

test('an answer updates the submission and the list', async () => {
  await postForm({ clientId: client.id, status: 'interested', comment: 'Call\r\nus' });
  const { status, clubComment, answeredAt } = await getSubmission();
  assert.deepEqual([status, clubComment, answeredAt], ['interested', 'Call\nus', TEST_START_TIME]);
  assert.equal((await agent.reloadList(list)).status, 'answered');
});

test('a repeated answer posts one feed item', async () => {
  await postForm({ clientId: client.id, status: 'rejected' });
  await postForm({ clientId: client.id, status: 'rejected' });
  assert.deepEqual(await getFeedKinds(), ['club_answer', 'list_opened']);
});

test('an empty comment keeps the stored one', async () => {
  await agent.updateSubmission(await getSubmission(), {
    status: 'interested',
    clubComment: 'Call us',
  });
  await postForm({ clientId: client.id, status: 'rejected', comment: ' ' });
  const { status, clubComment } = await getSubmission();
  assert.deepEqual([status, clubComment], ['rejected', 'Call us']);
});

test('a link cannot answer for a player outside its list', async () => {
  const submission = await agent.createSubmission({ opportunityId: list.opportunityId });
  const { status } = await postForm({ clientId: submission.clientId, status: 'rejected' });
  assert.equal(status, 400);
  assert.deepEqual(await getSubmission(submission.clientId), submission);
  assert.deepEqual(await getFeedKinds(), []);
});

test('a link cannot answer for an archived player', async () => {
  await agent.delete(`/clients/${client.id}`);
  assert.equal((await postForm({ clientId: client.id, status: 'rejected' })).status, 400);
});

test('a list without an opportunity has no answer form and accepts no answer', async () => {
  const unlinkedList = await agent.createList({ clubId: list.clubId, clientIds: [client.id] });
  const answer = { clientId: client.id, status: 'rejected' };
  const { status, html } = await postForm(answer, await createLinkUrl(unlinkedList));
  assert.equal(status, 400);
  assert.doesNotMatch(html, /<form/);
});

test('a status that is not an answer is refused', async () => {
  assert.equal((await postForm({ clientId: client.id, status: 'no_answer' })).status, 400);
});

test('a comment past the limit is refused and stays in its field', async () => {
  const comment = 'x'.repeat(10_001);
  const { status, html } = await postForm({ clientId: client.id, status: 'rejected', comment });
  assert.equal(status, 400);
  assert.match(html, /Use at most 10,000 characters/);
  assert.ok(html.includes(`>${comment}</textarea>`));
});

test('a link expires after 30 days', async () => {
  server.clock.advanceTime(30 * DAY_MS - 1);
  assert.equal((await fetch(url)).status, 200);
  server.clock.advanceTime(1);
  assert.equal((await fetch(url)).status, 410);
});

test('revoking ends every link of the list', async () => {
  const urls = [url, await createLinkUrl(list)];
  await agent.delete(`/lists/${list.id}/links`);
  for (const revokedUrl of urls) {
    const { status, html } = await postForm(
      { clientId: client.id, status: 'rejected' },
      revokedUrl,
    );
    assert.equal(status, 410);
    assert.match(html, /This link is no longer valid/);
  }
  assert.deepEqual(await getFeedKinds(), []);
});
