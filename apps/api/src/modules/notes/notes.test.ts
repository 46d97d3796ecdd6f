import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();
let author;
let note;
beforeEach(async () => {
  author = await server.createAgent();
  note = await author.createNote();
});

test('a repeated POST of a note posts one feed item', async () => {
  await author.post('/notes', note);
  assert.deepEqual(
    (await author.getItems('/feed')).map(({ refId }) => refId),
    [note.id],
  );
});

test('the feed pages from newest to oldest', async () => {
  const newerNote = await author.createNote();
  const { body: firstPage } = await author.get('/feed?limit=1');
  const [olderItem] = await author.getItems(`/feed?limit=1&cursor=${firstPage.nextCursor}`);
  assert.deepEqual([firstPage.items[0].refId, olderItem.refId], [newerNote.id, note.id]);
});

test('an admin cannot edit the note of another agent', async () => {
  const admin = await server.createAdmin();
  assert.equal((await admin.put(`/notes/${note.id}`, { ...note, body: 'Edited' })).status, 403);
});

test('another agent cannot delete a note', async () => {
  assert.equal((await (await server.createAgent()).delete(`/notes/${note.id}`)).status, 403);
});

test('a note that an admin deletes leaves the feed', async () => {
  await (await server.createAdmin()).delete(`/notes/${note.id}`);
  assert.deepEqual(await author.getItems('/feed'), []);
});
