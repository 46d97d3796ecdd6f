import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, countDaysBetween, getAge, getNextSeasonEnd } from './calendar-date';

for (const timeZone of ['Europe/Paris', 'Pacific/Auckland', 'America/Santiago']) {
  test(`addDays crosses a daylight-saving change in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    assert.equal(addDays('2025-03-01', 60), '2025-04-30');
  });
}

test('countDaysBetween is negative for a past date', () => {
  assert.equal(countDaysBetween('2025-03-31', '2025-03-29'), -2);
});

test('age increases on the birthday', () => {
  assert.equal(getAge('2000-03-02', '2025-03-01'), 24);
  assert.equal(getAge('2000-03-02', '2025-03-02'), 25);
});

test('the next season end moves to the following year on 1 July', () => {
  assert.equal(getNextSeasonEnd('2025-06-30'), '2025-06-30');
  assert.equal(getNextSeasonEnd('2025-07-01'), '2026-06-30');
});
