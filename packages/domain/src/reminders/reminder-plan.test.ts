import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';

import { buildClient } from '../../test/builders';
import { addDays } from '../common';
import { listDeliveredEntries, toLogEntry } from './reminder-log';
import { planReminders } from './reminder-plan';

const client = buildClient();

beforeEach(() => void (process.env.TZ = 'Europe/Paris'));

function buildDeadline(date, overrides = {}) {
  return { kind: 'option', sourceId: randomUUID(), date, leadDays: 30, client, ...overrides };
}

/** `now` is a local time unless it has an offset. */
function buildPlan(deadlines, { now = '2025-03-01T11:00', ...overrides } = {}) {
  return planReminders({
    deadlines,
    deliveredEntries: [],
    reminderTime: '09:00',
    now: Date.parse(now),
    ...overrides,
  });
}

function buildLogEntries(deadlines, options = {}) {
  return buildPlan(deadlines, options).reminders.map(toLogEntry);
}

function getTriggerTimes({ reminders }) {
  return reminders.map(({ triggerTime }) => new Date(triggerTime).toISOString());
}

test('a reminder fires leadDays before its deadline at the reminder time', () => {
  const plan = buildPlan([buildDeadline('2025-05-01')], { reminderTime: '18:30' });

  assert.deepEqual(getTriggerTimes(plan), ['2025-04-01T16:30:00.000Z']);
});

for (const [timeZone, changeDate, expectedTimes] of [
  ['Europe/Paris', '2025-03-30', ['2025-03-29T08:00:00.000Z', '2025-03-30T07:00:00.000Z']],
  ['Europe/Paris', '2025-10-26', ['2025-10-25T07:00:00.000Z', '2025-10-26T08:00:00.000Z']],
  ['Pacific/Auckland', '2025-04-06', ['2025-04-04T20:00:00.000Z', '2025-04-05T21:00:00.000Z']],
  ['America/Santiago', '2025-09-07', ['2025-09-06T13:00:00.000Z', '2025-09-07T12:00:00.000Z']],
]) {
  test(`09:00 stays 09:00 across the daylight-saving change of ${changeDate} in ${timeZone}`, () => {
    process.env.TZ = timeZone;

    const plan = buildPlan([29, 30].map((offset) => buildDeadline(addDays(changeDate, offset))));

    assert.deepEqual(getTriggerTimes(plan), expectedTimes);
  });
}

test('a reminder time that daylight saving skips moves an hour later', () => {
  const plan = buildPlan([buildDeadline('2025-04-29')], { reminderTime: '02:30' });

  assert.deepEqual(getTriggerTimes(plan), ['2025-03-30T01:30:00.000Z']);
});

test('reminders on one date share a notification, earliest deadline first', () => {
  const laterDeadline = buildDeadline('2025-05-31', { leadDays: 60 });
  const earlierDeadline = buildDeadline('2025-05-01');

  const { reminders } = buildPlan([laterDeadline, earlierDeadline]);

  assert.deepEqual(
    reminders.map(({ deadlines }) => deadlines),
    [[earlierDeadline, laterDeadline]],
  );
});

test('the nearest 60 dates are planned and the rest are deferred', () => {
  const deadlines = Array.from({ length: 65 }, (_, index) =>
    buildDeadline(addDays('2025-05-01', 64 - index)),
  );

  const { reminders, deferredCount } = buildPlan(deadlines);

  const expectedDates = Array.from({ length: 60 }, (_, index) => addDays('2025-04-01', index));
  assert.deepEqual(
    reminders.map(({ triggerDate }) => triggerDate),
    expectedDates,
  );
  assert.equal(deferredCount, 5);
});

test('a past deadline has no reminder', () => {
  assert.deepEqual(buildPlan([buildDeadline('2025-02-28')]).reminders, []);
});

test('a renewed permit has no reminder', () => {
  const deadline = buildDeadline('2025-05-01', { kind: 'permit', isRenewed: true });

  assert.deepEqual(buildPlan([deadline]).reminders, []);
});

for (const [outcome, deadlineDate, now, expectedTime] of [
  ['today before the reminder time', '2025-03-01', '2025-03-01T08:59', '2025-03-01T08:00:00.000Z'],
  ['tomorrow from the reminder time', '2025-03-02', '2025-03-01T09:00', '2025-03-02T08:00:00.000Z'],
  [
    'at once when tomorrow is too late',
    '2025-03-01',
    '2025-03-01T23:59',
    '2025-03-01T22:59:00.000Z',
  ],
]) {
  test(`a late reminder fires ${outcome}`, () => {
    const plan = buildPlan([buildDeadline(deadlineDate)], { now });

    assert.deepEqual(getTriggerTimes(plan), [expectedTime]);
  });
}

for (const [behaviour, deadlineChanges, expectedTimes] of [
  ['is not planned again', {}, []],
  ['is not planned again for more lead days', { leadDays: 60 }, []],
  ['is planned again for fewer lead days', { leadDays: 7 }, ['2025-04-24T07:00:00.000Z']],
  ['is planned again for a moved deadline', { date: '2025-04-20' }, ['2025-04-02T07:00:00.000Z']],
]) {
  test(`a delivered reminder ${behaviour}`, () => {
    const deadline = buildDeadline('2025-05-01');
    const deliveredEntries = buildLogEntries([deadline]);

    const plan = buildPlan([{ ...deadline, ...deadlineChanges }], {
      deliveredEntries,
      now: '2025-04-01T10:00',
    });

    assert.deepEqual(getTriggerTimes(plan), expectedTimes);
  });
}

test('a later reminder time does not repeat the reminder delivered that morning', () => {
  const deadlines = [buildDeadline('2025-05-01')];
  const deliveredEntries = buildLogEntries(deadlines);

  const plan = buildPlan(deadlines, {
    deliveredEntries,
    reminderTime: '18:00',
    now: '2025-04-01T10:00',
  });

  assert.deepEqual(plan.reminders, []);
});

test('a westward time-zone change does not repeat a delivered reminder', () => {
  const deadlines = [buildDeadline('2025-05-01')];
  process.env.TZ = 'Pacific/Auckland';
  const deliveredEntries = buildLogEntries(deadlines);

  process.env.TZ = 'America/Argentina/Buenos_Aires';
  const plan = buildPlan(deadlines, { deliveredEntries, now: '2025-03-31T23:00' });

  assert.deepEqual(plan.reminders, []);
});

test('an eastward time-zone change past the reminder time does not lose the reminder', () => {
  const deadlines = [buildDeadline('2025-05-01')];
  const log = { deliveredEntries: [], scheduledEntries: buildLogEntries(deadlines) };

  process.env.TZ = 'Pacific/Auckland';
  const now = '2025-04-01T12:00';
  const deliveredEntries = listDeliveredEntries(log, {
    now: Date.parse(now),
    isPermitted: true,
    pendingTriggerTimes: [],
  });
  const plan = buildPlan(deadlines, { deliveredEntries, now });

  assert.deepEqual(getTriggerTimes(plan), ['2025-04-01T20:00:00.000Z']);
});

test('the log drops a deadline two days after its date', () => {
  const deadlines = [buildDeadline('2025-03-10'), buildDeadline('2025-03-11')];
  const log = { deliveredEntries: buildLogEntries(deadlines), scheduledEntries: [] };

  const [entry] = listDeliveredEntries(log, {
    now: Date.parse('2025-03-12T10:00'),
    isPermitted: true,
    pendingTriggerTimes: [],
  });

  assert.deepEqual(entry.sourceIdsByDeadlineDate, { '2025-03-11': [deadlines[1].sourceId] });
});

test('the log of 20,000 deadlines over four years stays under 300 KB', () => {
  const deadlines = Array.from({ length: 10_000 }, (_, index) => [
    buildDeadline(`${2025 + (index % 4)}-06-30`),
    buildDeadline(addDays('2025-05-01', index % 1461), { leadDays: 120 }),
  ]).flat();

  const entries = buildLogEntries(deadlines, { now: '2025-05-01T11:00' });

  assert.ok(JSON.stringify(entries).length < 300_000);
});
