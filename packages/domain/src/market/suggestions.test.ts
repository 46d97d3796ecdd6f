import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildClient, buildClub, buildOpportunity } from '../../test/builders';
import { suggestPlayers } from './suggestions';

function buildSummary(name, { level = 2, club = buildClub(), contractEnd = null, ...values } = {}) {
  const client = buildClient({ lastName: name, positions: ['HOOKER'], ...values });
  return { client, name, searchKey: name.toLowerCase(), club, level, contractEnd };
}

function getSuggestedNames(summaries, { group = 'suggestedPlayers', ...criteria } = {}) {
  const groups = suggestPlayers(summaries, {
    opportunity: buildOpportunity({ position: 'HOOKER', minLevel: 2, maxLevel: 2 }),
    submittedClientIds: new Set(),
    isJiffOnly: false,
    ...criteria,
  });
  return groups[group].map(({ name }) => name);
}

test('levels inside the range come first, then those one level beyond it', () => {
  const summaries = [1, 2, 3, 4, 5].map((level) => buildSummary(`Level ${level}`, { level }));
  const opportunity = buildOpportunity({ minLevel: 2, maxLevel: 3 });
  assert.deepEqual(getSuggestedNames(summaries, { opportunity }), [
    'Level 2',
    'Level 3',
    'Level 1',
    'Level 4',
  ]);
});

test('equal level distances go by contract end, with no contract last, and then by name', () => {
  const summaries = [
    buildSummary('Abadie'),
    buildSummary('Bru', { contractEnd: '2026-06-30' }),
    buildSummary('Dax', { contractEnd: '2025-06-30' }),
    buildSummary('Cros', { contractEnd: '2025-06-30' }),
  ];
  assert.deepEqual(getSuggestedNames(summaries), ['Cros', 'Dax', 'Bru', 'Abadie']);
});

test('archived clients, coaches, other positions and submitted players are not suggested', () => {
  const submitted = buildSummary('Submitted');
  const summaries = [
    submitted,
    buildSummary('Archived', { archived: true }),
    buildSummary('Coach', { type: 'coach' }),
    buildSummary('Lock', { positions: ['LOCK'] }),
  ];
  const submittedClientIds = new Set([submitted.client.id]);
  assert.deepEqual(getSuggestedNames(summaries, { submittedClientIds }), []);
});

test('a request for a tighthead suggests a prop but not a loosehead', () => {
  const summaries = [
    buildSummary('Prop', { positions: ['PROP'] }),
    buildSummary('Loosehead', { positions: ['LOOSEHEAD_PROP'] }),
  ];
  const opportunity = buildOpportunity({ position: 'TIGHTHEAD_PROP' });
  assert.deepEqual(getSuggestedNames(summaries, { opportunity }), ['Prop']);
});

test('at most 10 players are suggested', () => {
  const summaries = Array.from({ length: 11 }, () => buildSummary('Abadie'));
  assert.equal(getSuggestedNames(summaries).length, 10);
});

test('the JIFF filter applies before the limit of 10', () => {
  const summaries = [
    ...Array.from({ length: 10 }, () => buildSummary('Abadie')),
    buildSummary('Zago', { jiffStatus: 'yes' }),
  ];
  assert.deepEqual(getSuggestedNames(summaries, { isJiffOnly: true }), ['Zago']);
});

test('players without a club or a level are in separate groups', () => {
  const summaries = [
    buildSummary('No club', { club: null, level: null }),
    buildSummary('No competition', { level: null }),
  ];
  const names = ['suggestedPlayers', 'freeAgents', 'unknownLevelPlayers'].map((group) =>
    getSuggestedNames(summaries, { group }),
  );
  assert.deepEqual(names, [[], ['No club'], ['No competition']]);
});
