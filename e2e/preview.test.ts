import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { TEST_PASSWORD } from '../apps/api/test/constants';
import { setUpTestServer } from '../apps/api/test/test-server';
import { exportPreview, openPreview, submitCredentials } from '../dev/server/preview-build';
import { setUpTestBrowser } from './test-browser';

const server = await setUpTestServer();
const browser = await setUpTestBrowser();
before(exportPreview);

test('the preview signs in and shows a client without a script error', async () => {
  const agent = await server.createAgent();
  await agent.createClient();
  const page = await browser.newPage();
  const scriptErrors = [];
  page.on('pageerror', (error) => scriptErrors.push(error));

  await openPreview(page, server.baseUrl);
  await submitCredentials(page, { email: agent.agent.email, password: TEST_PASSWORD });
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByText('Léo Barrère').click();
  await page.getByText('Owner agent').waitFor();

  assert.deepEqual(scriptErrors, []);
});
