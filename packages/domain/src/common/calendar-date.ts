import dayjs from 'dayjs';

import { DAY_MS } from './durations';

/** A `YYYY-MM-DD` string. String order equals chronological order. */
export type CalendarDate = string;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar date of `instant` in the local time zone. */
export function toCalendarDate(instant: Date | number | string): CalendarDate {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

/** Returns local noon of `date`. Unlike midnight, daylight saving never skips it. */
export function toLocalNoon(date: CalendarDate): Date {
  return dayjs(`${date}T12:00`).toDate();
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Returns `to - from` in days. `Date.parse` reads both as UTC, so offsets do not affect it. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function getAge(birthDate: CalendarDate, today: CalendarDate): number {
  return dayjs(today).diff(birthDate, 'year');
}

/** Returns the first 30 June on or after `today`. */
export function getNextSeasonEnd(today: CalendarDate): CalendarDate {
  const year = dayjs(today).year();
  return today <= `${year}-06-30` ? `${year}-06-30` : `${year + 1}-06-30`;
}

/** Formats a calendar date, or the local date of an ISO timestamp, as `15 Jan 2027`. */
export function formatDate(date: string): string {
  return dayjs(date).format('D MMM YYYY');
}
