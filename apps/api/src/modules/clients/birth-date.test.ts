import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatDate, toCalendarDate, toLocalNoon } from '@openside/domain';

import { setUpTestServer } from '../../../test/test-server';

const server = await setUpTestServer();

for (const timeZone of ['Pacific/Auckland', 'America/Argentina/Buenos_Aires']) {
  test(`a birth date is unchanged from the picker to the screen in ${timeZone}`, async () => {
    process.env.TZ = timeZone;
    const agent = await server.createAgent();

    await agent.createClient({ birthDate: toCalendarDate(toLocalNoon('1996-11-15')) });

    const [client] = (await agent.get('/sync')).body.records.clients;
    assert.equal(formatDate(client.birthDate), '15 Nov 1996');
  });
}
