import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildClient,
  buildContract,
  buildExit,
  buildNote,
  buildOption,
  buildPermit,
} from '../../test/builders';
import { COLLECTION_NAMES, RecordMap } from '../sync';
import { buildDeadlineIndex } from './deadline-index';

const client = buildClient();
const otherClient = buildClient();
const contract = buildContract({ clientId: client.id });
const option = buildOption({ contractId: contract.id });
const exit = buildExit({ contractId: contract.id });
const permit = buildPermit({ clientId: client.id });
const records = {
  clients: [client, otherClient],
  contracts: [contract],
  options: [option],
  exits: [exit],
  permits: [permit],
};
const replica = Object.fromEntries(
  COLLECTION_NAMES.map((name) => [name, new RecordMap().applyChanges(records[name] ?? [], [])]),
);
const index = buildDeadlineIndex(replica);

function changeReplica(collection, changedRecords, deletedIds = []) {
  return { ...replica, [collection]: replica[collection].applyChanges(changedRecords, deletedIds) };
}

for (const [change, changedReplica] of Object.entries({
  'an archived client': changeReplica('clients', [{ ...client, archived: true }]),
  'a removed client': changeReplica('clients', [], [client.id]),
  'a contract moved to another client': changeReplica('contracts', [
    { ...contract, clientId: otherClient.id },
  ]),
  'a decided option': changeReplica('options', [{ ...option, decision: 'declined' }]),
  'a deleted exit': changeReplica('exits', [], [exit.id]),
  'a new permit': changeReplica('permits', [buildPermit({ clientId: otherClient.id })]),
})) {
  test(`after ${change}, the updated index equals a new one`, () => {
    assert.deepEqual(buildDeadlineIndex(changedReplica, index), buildDeadlineIndex(changedReplica));
  });
}

test('an unaffected client keeps its entry', () => {
  const { byClientId } = buildDeadlineIndex(changeReplica('exits', [], [exit.id]), index);
  assert.equal(byClientId.get(otherClient.id), index.byClientId.get(otherClient.id));
});

test('a change to another collection keeps the whole map', () => {
  assert.equal(
    buildDeadlineIndex(changeReplica('notes', [buildNote()]), index).byClientId,
    index.byClientId,
  );
});
