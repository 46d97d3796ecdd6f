import { addDays, MAX_SCHEDULED_REMINDERS, toCalendarDate } from '@openside/domain';
import fc from 'fast-check';

import { buildClient, buildContract, buildOption } from '@/packages/domain/test/builders';
import { AGENT_ID, createReminderDevice } from '@/test/reminder-device';

// The real text lists five deadlines at most; the oracle needs every one that a notification covers.
jest.mock('@/services/reminders/reminder-notification', () => ({
  buildNotification: ({ triggerTime, deadlines }) => ({
    triggerTime,
    deadlineKeys: deadlines.map(({ sourceId, date }) => `${sourceId}/${date}`),
  }),
}));

const CLIENT_COUNT = 120;
/** The simulated days include the daylight-saving change of 30 March. */
const DAY_COUNT = 35;
const DATES = Array.from({ length: 150 }, (_, index) => addDays('2025-03-10', index));

const dateArbitrary = fc.noBias(fc.constantFrom(...DATES));
const leadDaysArbitrary = fc.constantFrom(1, 2, 7, 14, 30, 365);
const timeArbitrary = fc.constantFrom('00:00', '02:30', '08:59', '09:00', '14:00', '23:59');
const sourceArbitrary = fc.record({ date: dateArbitrary, leadDays: leadDaysArbitrary });
const editArbitrary = fc.record({
  // Few clients are edited, so that one of them gets a sequence of edits.
  clientIndex: fc.nat(14),
  changes: fc.oneof(
    fc.record({ date: fc.constantFrom(...DATES.slice(0, DAY_COUNT)) }),
    fc.record({ leadDays: leadDaysArbitrary }),
    fc.record({ decision: fc.constantFrom('pending', 'pending', 'declined') }),
    fc.record({ archived: fc.constantFrom(false, false, true) }),
    fc.record({ ownerAgentId: fc.constantFrom(AGENT_ID, AGENT_ID, 'colleague') }),
  ),
});
const dayArbitrary = fc.record({
  launchTime: timeArbitrary,
  isColdStart: fc.boolean(),
  signsOut: fc.constantFrom(false, false, false, true),
  reminderTime: fc.option(timeArbitrary, { freq: 2 }),
  edits: fc.array(editArbitrary, { maxLength: 3 }),
});

function buildRecords(sources) {
  return {
    clients: sources.map(({ id, archived, ownerAgentId }) =>
      buildClient({ id: `client-${id}`, archived, ownerAgentId }),
    ),
    contracts: sources.map(({ id, leadDays }) =>
      buildContract({
        id: `contract-${id}`,
        clientId: `client-${id}`,
        guaranteedEndDate: '2028-06-30',
        reminderLeadDays: leadDays,
      }),
    ),
    options: sources.map(({ id, date, decision }) =>
      buildOption({ id, contractId: `contract-${id}`, decisionDeadline: date, decision }),
    ),
  };
}

function isPending({ decision, archived, ownerAgentId }) {
  return decision === 'pending' && !archived && ownerAgentId === AGENT_ID;
}

function getDeadlineKey({ id, date }) {
  return `${id}/${date}`;
}

function countOccurrences(keys, expectedKey) {
  return keys.filter((key) => key === expectedKey).length;
}

async function simulateDays(initialSources, days) {
  const device = createReminderDevice();
  const sources = initialSources.map((source, index) => ({
    ...source,
    id: `option-${index}`,
    decision: 'pending',
    archived: false,
    ownerAgentId: AGENT_ID,
  }));
  /** The deadlines that were pending at the end of their date. */
  const dueSources = [];
  /** One id per reduction of lead days: the only change that repeats a deadline's reminder. */
  const reducedLeadSourceIds = [];
  await device.syncRecords(buildRecords(sources));

  for (const [dayIndex, day] of days.entries()) {
    const time = `${DATES[dayIndex]}T${day.launchTime}`;
    await (dayIndex === 0 || day.isColdStart ? device.launchApp({ time }) : device.resumeApp(time));
    if (day.reminderTime) await device.service.updateSettings({ reminderTime: day.reminderTime });
    for (const { clientIndex, changes } of day.edits) {
      const source = { ...sources[clientIndex], ...changes };
      if (source.leadDays < sources[clientIndex].leadDays) reducedLeadSourceIds.push(source.id);
      sources[clientIndex] = source;
      await device.syncRecords(buildRecords([source]));
    }
    if (day.signsOut) await device.signOut().then(() => device.signIn());
    dueSources.push(
      ...sources.filter((source) => isPending(source) && source.date === DATES[dayIndex]),
    );
  }
  device.clock.setTime(`${DATES[DAY_COUNT]}T00:00`);
  return { notifications: device.notifications, dueSources, reducedLeadSourceIds };
}

test('over random edits and daily launches, each pending deadline is notified once by its date, within the limit', async () => {
  const property = fc.asyncProperty(
    fc.array(sourceArbitrary, { minLength: CLIENT_COUNT, maxLength: CLIENT_COUNT }),
    fc.array(dayArbitrary, { minLength: DAY_COUNT, maxLength: DAY_COUNT }),
    async (sources, days) => {
      const { notifications, dueSources, reducedLeadSourceIds } = await simulateDays(sources, days);

      const deliveries = notifications
        .getDeliveredNotifications()
        .flatMap(({ triggerTime, deadlineKeys }) =>
          deadlineKeys.map((key) => ({ key, date: toCalendarDate(triggerTime) })),
        );
      const deliveredKeys = deliveries.map(({ key }) => key);
      const missedSources = dueSources.filter(
        (source) =>
          !deliveries.some(
            ({ key, date }) => key === getDeadlineKey(source) && date <= source.date,
          ),
      );
      const repeatedKeys = deliveredKeys.filter(
        (key) =>
          countOccurrences(deliveredKeys, key) >
          1 + countOccurrences(reducedLeadSourceIds, key.split('/')[0]),
      );
      expect(missedSources).toEqual([]);
      expect(repeatedKeys).toEqual([]);
      expect(notifications.maxPendingCount).toBeLessThanOrEqual(MAX_SCHEDULED_REMINDERS);
    },
  );

  await fc.assert(property, { seed: 20250301, numRuns: 10, endOnFailure: true });
});
