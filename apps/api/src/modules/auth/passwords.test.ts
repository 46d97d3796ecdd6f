import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@openside/domain';

import { postLogin } from '../../../test/account-requests';
import { TEST_AGENCY_NAME, TEST_PASSWORD } from '../../../test/constants';
import { requestResetCode } from '../../../test/reset-code';
import { createApiClient, setUpTestServer } from '../../../test/test-server';
import { sendResetCode } from './password-reset-service';

const server = await setUpTestServer();
const email = 'paul@atlas.example';
const unknownEmail = 'nobody@atlas.example';
const newPassword = 'another long password';
let agent;
beforeEach(async () => {
  agent = await server.createAgent({ email });
});

function confirmReset(code, overrides = {}) {
  return server.anonymous.post('/auth/password-reset/confirm', {
    email,
    code,
    password: newPassword,
    ...overrides,
  });
}

function verifyPassword(password) {
  return agent.post('/auth/verify-password', { password });
}

function changePassword(currentPassword = TEST_PASSWORD) {
  return agent.post('/auth/change-password', { currentPassword, newPassword });
}

function runInParallel(count, operation) {
  return Promise.all(Array.from({ length: count }, operation));
}

async function isSignedIn(apiClient) {
  return (await apiClient.get('/agents')).status === 200;
}

function omitRequestId({ status, body: { requestId, ...body } }) {
  return { status, body };
}

test('sign-in answers a wrong password and an unknown address alike', async () => {
  assert.deepEqual(
    omitRequestId(await postLogin(server, unknownEmail, 'wrong password')),
    omitRequestId(await postLogin(server, email, 'wrong password')),
  );
});

test('a wrong password check is 403', async () => {
  assert.equal((await verifyPassword('wrong password')).status, 403);
});

test('five wrong password checks end the session', async () => {
  await runInParallel(5, () => verifyPassword('wrong password'));
  assert.equal(await isSignedIn(agent), false);
});

test('a correct password check restarts the count', async () => {
  await runInParallel(4, () => verifyPassword('wrong password'));
  assert.equal((await verifyPassword(TEST_PASSWORD)).status, 204);
  await runInParallel(4, () => verifyPassword('wrong password'));
  assert.equal(await isSignedIn(agent), true);
});

test('a password change replaces the password', async () => {
  await changePassword();
  assert.equal((await postLogin(server, email, TEST_PASSWORD)).status, 401);
  assert.equal((await postLogin(server, email, newPassword)).status, 200);
});

test('a password change needs the current password', async () => {
  assert.equal((await changePassword('wrong password')).body.code, 'WRONG_PASSWORD');
});

test('a password change ends only the other sessions', async () => {
  const otherDevice = createApiClient(
    server.baseUrl,
    (await postLogin(server, email, TEST_PASSWORD)).body.sessionToken,
  );
  await changePassword();
  assert.deepEqual([await isSignedIn(agent), await isSignedIn(otherDevice)], [true, false]);
});

test('a reset request for an unknown address is an empty 202', async () => {
  const { status, body } = await server.anonymous.post('/auth/password-reset', {
    email: unknownEmail,
  });
  assert.deepEqual([status, body], [202, '']);
});

test('a reset request for an account is an empty 202 that does not wait for the mail', async (context) => {
  const pendingDelivery = new Promise((resolve) => {
    context.mock.method(
      server.mailer,
      'sendMail',
      () => new Promise((complete) => resolve({ complete })),
    );
  });
  const { status, body } = await server.anonymous.post('/auth/password-reset', { email });
  (await pendingDelivery).complete();
  assert.deepEqual([status, body], [202, '']);
});

test('a reset answers a wrong code and an unknown address alike', async () => {
  await requestResetCode(server, email);
  assert.deepEqual(
    omitRequestId(await confirmReset('WRONG', { email: unknownEmail })),
    omitRequestId(await confirmReset('WRONG')),
  );
});

test('the reset mail is in the name of the agency, with the code in both parts', async () => {
  const code = await requestResetCode(server, email);
  const [{ from, html }] = server.smtpListener.mails;
  assert.equal(from.value[0].name, TEST_AGENCY_NAME);
  assert.ok(html.includes(code));
});

test('a reset code sets the password, whatever its case and spacing', async () => {
  const code = await requestResetCode(server, email);
  await confirmReset(` ${code.slice(0, 5)} ${code.slice(5)}`.toLowerCase());
  assert.equal((await postLogin(server, email, newPassword)).status, 200);
});

test('a reset ends every earlier session', async () => {
  await confirmReset(await requestResetCode(server, email));
  assert.equal(await isSignedIn(agent), false);
});

test('a reset code works once, also for concurrent requests', async () => {
  const code = await requestResetCode(server, email);
  const responses = await runInParallel(2, () => confirmReset(code));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
});

test('a reset code expires after 15 minutes', async () => {
  const code = await requestResetCode(server, email);
  server.clock.advanceTime(15 * MINUTE_MS);
  assert.equal((await confirmReset(code)).body.code, 'INVALID_RESET_CODE');
});

test('a new reset code ends the earlier one', async () => {
  const earlierCode = await requestResetCode(server, email);
  await requestResetCode(server, email);
  assert.equal((await confirmReset(earlierCode)).body.code, 'INVALID_RESET_CODE');
});

test('five wrong codes end the reset code', async () => {
  const code = await requestResetCode(server, email);
  await runInParallel(5, () => confirmReset('WRONG'));
  assert.equal((await confirmReset(code)).body.code, 'INVALID_RESET_CODE');
});

test('at most five reset codes are mailed per hour', async () => {
  await runInParallel(6, () => sendResetCode(server, email));
  assert.equal(server.smtpListener.mails.length, 5);
  server.clock.advanceTime(HOUR_MS);
  await sendResetCode(server, email);
  assert.equal(server.smtpListener.mails.length, 6);
});
