import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseConfig } from './config';

const VALID_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/openside',
  PUBLIC_URL: 'https://api.atlas.example/',
  AGENCY_NAME: 'Atlas Sports',
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'office@atlas.example',
  DOCUMENT_DIRECTORY: 'documents',
};

for (const name of Object.keys(VALID_VARIABLES)) {
  test(`a missing ${name} is named in the error`, () => {
    assert.throws(() => parseConfig({ ...VALID_VARIABLES, [name]: undefined }), new RegExp(name));
  });
}

test('PUBLIC_URL must use https on a host that is not loopback', () => {
  const variables = { ...VALID_VARIABLES, PUBLIC_URL: 'http://api.atlas.example' };
  assert.throws(() => parseConfig(variables), /PUBLIC_URL: must use https/);
});

test('the trailing slash of PUBLIC_URL is removed', () => {
  assert.equal(parseConfig(VALID_VARIABLES).PUBLIC_URL, 'https://api.atlas.example');
});

for (const name of ['APPLE_TEAM_ID', 'ANDROID_CERTIFICATE_FINGERPRINTS']) {
  test(`a malformed ${name} is named in the error`, () => {
    assert.throws(() => parseConfig({ ...VALID_VARIABLES, [name]: 'AB:12' }), new RegExp(name));
  });
}
