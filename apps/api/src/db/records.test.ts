import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { setUpTestServer } from '../../test/test-server';

const server = await setUpTestServer();
let admin;
beforeEach(async () => {
  admin = await server.createAdmin();
});

test('a repeated POST returns 200 and the stored record', async () => {
  const club = await admin.createClub({ id: randomUUID() });
  const response = await admin.post('/clubs', { ...club, name: 'Renamed' });
  assert.equal(response.status, 200);
  assert.deepEqual(response.body, club);
});

test('a POST with the id of a deleted record returns 410', async () => {
  const club = await admin.createClub();
  await admin.delete(`/clubs/${club.id}`);
  assert.equal((await admin.post('/clubs', club)).status, 410);
});

test('a PUT with a stale updatedAt returns 409 and the current record', async () => {
  const club = await admin.createClub();
  const { body: currentRecord } = await admin.put(`/clubs/${club.id}`, { ...club, name: 'First' });
  const { status, body } = await admin.put(`/clubs/${club.id}`, { ...club, name: 'Second' });
  assert.deepEqual([status, body.code, body.currentRecord], [409, 'STALE_RECORD', currentRecord]);
});

test('a PUT ignores an id in its body', async () => {
  const club = await admin.createClub();
  const { body } = await admin.put(`/clubs/${club.id}`, { ...club, id: randomUUID() });
  assert.equal(body.id, club.id);
});

test('a repeated DELETE returns 204', async () => {
  const club = await admin.createClub();
  await admin.delete(`/clubs/${club.id}`);
  assert.equal((await admin.delete(`/clubs/${club.id}`)).status, 204);
});

test('deleting a club that a client refers to returns 409', async () => {
  const club = await admin.createClub();
  await admin.createClient({ currentClubId: club.id });
  const { status, body } = await admin.delete(`/clubs/${club.id}`);
  assert.deepEqual([status, body.code], [409, 'RECORD_IN_USE']);
});

test('a reference to a missing record is a field error', async () => {
  const { status, body } = await admin.post('/clients', {
    lastName: 'Rey',
    currentClubId: randomUUID(),
  });
  assert.deepEqual([status, body.fieldErrors[0].path], [400, 'currentClubId']);
});

test('following nextCursor returns every record once', async () => {
  const clubs = await Promise.all([1, 2, 3].map(() => admin.createClub()));
  const { body: firstPage } = await admin.get('/clubs?limit=2&cursor=');
  const { body: secondPage } = await admin.get(`/clubs?limit=2&cursor=${firstPage.nextCursor}`);
  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(({ id }) => id),
    clubs.map(({ id }) => id).sort(),
  );
  assert.equal(secondPage.nextCursor, null);
});

test('a list is filtered by its parent id', async () => {
  const permit = await admin.createPermit();
  await admin.createPermit();
  assert.deepEqual(await admin.getItems(`/permits?clientId=${permit.clientId}`), [permit]);
});
