import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { setUpTestServer } from '../apps/api/test/test-server';
import { setUpTestBrowser } from './test-browser';

const PHONE_VIEWPORT = { width: 320, height: 640 };

const server = await setUpTestServer();
const browser = await setUpTestBrowser();
let agent;
beforeEach(async () => {
  agent = await server.createAdmin();
});

/** Shares a linked list of the named players, and opens it on a phone without JavaScript. */
async function openSharedList(playerNames, listName = 'Hookers') {
  const { id: opportunityId, clubId } = await agent.createOpportunity();
  const clients = await Promise.all(
    playerNames.map((lastName) => agent.createClient({ firstName: '', lastName })),
  );
  const clientIds = clients.map(({ id }) => id);
  const list = await agent.createList({ name: listName, clubId, opportunityId, clientIds });
  const { body: link } = await agent.post(`/lists/${list.id}/links`);

  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, javaScriptEnabled: false });
  await page.goto(link.url);
  await page.getByRole('button', { name: 'View players' }).click();
  await page.getByRole('article').last().waitFor();
  await page.waitForLoadState();
  return page;
}

async function sendAnswer(page, playerName, buttonName, comment) {
  const card = page.getByRole('article', { name: playerName });
  await card.getByLabel('Comment').fill(comment);
  await card.getByRole('button', { name: buttonName }).click();
}

test('a club opens a shared list and answers, and the feed has one item for each', async () => {
  const page = await openSharedList(['Abadie', 'Barrère']);

  await sendAnswer(page, 'Barrère', 'Interested', 'Très intéressés');
  await page.getByText('Claire Vidal has your answer for Barrère').waitFor();

  const items = await agent.getItems('/feed');
  assert.deepEqual(
    items.map(({ kind, agentId, answerComment }) => [kind, agentId, answerComment]),
    [
      ['club_answer', null, 'Très intéressés'],
      ['list_opened', null, null],
    ],
  );
});

test('a club can change its answer', async () => {
  const page = await openSharedList(['Barrère']);
  await sendAnswer(page, 'Barrère', 'Interested', '');
  await page.getByRole('status').waitFor();

  await Promise.all([
    page.waitForResponse(/\/shared\//),
    sendAnswer(page, 'Barrère', 'Not for us', ''),
  ]);

  assert.equal((await agent.getItems('/submissions'))[0].status, 'rejected');
});

test('markup in a name stays text', async () => {
  const markup = '"></title><em>Barrère</em> &amp;';
  const page = await openSharedList([markup], markup);

  assert.equal(await page.getByRole('heading', { name: markup, exact: true }).count(), 2);
  assert.equal(await page.locator('em').count(), 0);
});

test('markup in a refused comment stays text', async () => {
  const page = await openSharedList(['Barrère']);
  const markup = '</textarea><em>Call us</em>';
  // The page shows a comment again only when it refuses the answer.
  await page.getByRole('button', { name: 'Interested' }).evaluate((button) => (button.value = ''));

  await sendAnswer(page, 'Barrère', 'Interested', markup);
  await page.getByRole('alert').waitFor();

  assert.equal(await page.getByLabel('Comment').inputValue(), markup);
  assert.equal(await page.locator('em').count(), 0);
});

test('long names do not widen the page on a small phone', async () => {
  const page = await openSharedList(['W'.repeat(200)], 'W'.repeat(200));
  const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  assert.equal(pageWidth, PHONE_VIEWPORT.width);
});

test('the printed page has the profiles without the answer forms', async () => {
  const page = await openSharedList(['Barrère']);
  await page.emulateMedia({ media: 'print' });

  assert.equal(await page.getByRole('heading', { name: 'Barrère' }).isVisible(), true);
  assert.equal(await page.getByRole('button').count(), 0);
});
