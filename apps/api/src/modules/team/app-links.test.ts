import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUpTestServer } from '../../../test/test-server';

const fingerprint = Array(32).fill('AB').join(':');
const server = await setUpTestServer({
  APPLICATION_ID: 'example.atlas.agent',
  APPLE_TEAM_ID: 'A1B2C3D4E5',
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprint.toLowerCase(),
});

test('the Apple association file claims only invite links', async () => {
  const { body } = await server.anonymous.get('/.well-known/apple-app-site-association');
  assert.deepEqual(body.applinks.details, [
    { appIDs: ['A1B2C3D4E5.example.atlas.agent'], components: [{ '/': '/invite/*' }] },
  ]);
});

test('the Android asset links name the package and its certificate', async () => {
  const { body } = await server.anonymous.get('/.well-known/assetlinks.json');
  assert.deepEqual(body[0].target, {
    namespace: 'android_app',
    package_name: 'example.atlas.agent',
    sha256_cert_fingerprints: [fingerprint],
  });
});
