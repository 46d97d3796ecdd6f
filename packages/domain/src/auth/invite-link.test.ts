import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseInviteToken } from './invite-link';

for (const link of [
  'https://api.atlas.example/invite/aB3_x-9',
  'openside://invite/aB3_x-9',
  'https://atlas.example/api/invite/aB3_x-9/?source=mail',
  'Open this: <https://api.atlas.example/invite/aB3_x-9>.',
]) {
  test(`the token is read from ${link}`, () => {
    assert.equal(parseInviteToken(link), 'aB3_x-9');
  });
}

test('a link without an invite path has no token', () => {
  assert.equal(parseInviteToken('openside://clients/42'), null);
});
