import {
  addDays,
  type CalendarDate,
  calendarDateSchema,
  type DateOrder,
  toSearchKey,
} from '@openside/domain';

import { type ParseResult, rejectValue } from './parse-result';

export interface DateFormat {
  /** Undefined while the user has yet to choose it. */
  dateOrder: DateOrder | undefined;
  /** A two-digit year is the latest matching year up to this one. */
  maxYear: number;
}

const MONTH_NAMES = [
  'january janvier',
  'february fevrier',
  'march mars',
  'april avril',
  'may mai',
  'june juin',
  'july juillet',
  'august aout',
  'september septembre',
  'october octobre',
  'november novembre',
  'december decembre',
].map((names) => names.split(' '));

const SPREADSHEET_EPOCH = '1899-12-30';
const TIME_SUFFIX = /(T|,? )\d{1,2}:\d{2}[\d:.]* ?([ap]m|z|utc|[+-][\d:]+)?$/i;
const AGE_SUFFIX = /\(\d{2}( ans)?\)$/;
const WEEKDAY_PREFIX = /^([a-z]+day|[a-z]+di|dimanche|mon|tue|wed|thu|fri|sat|sun) /;

// These patterns match the result of `normalizeDate`, whose only separator is a space.
const YEAR_FIRST_DATE = /^(?<year>\d{4}) (?<month>\d{1,2}|[a-z]+) (?<day>\d{1,2})$/;
const COMPACT_DATE = /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/;
const DAY_AND_MONTH_NAME = /^(?<day>\d{1,2}) ?(?<month>[a-z]+) ?(?<year>\d{4}|\d{2})$/;
const MONTH_NAME_AND_DAY = /^(?<month>[a-z]+) (?<day>\d{1,2}) (?<year>\d{4}|\d{2})$/;
const NUMERIC_DATES: Record<DateOrder, RegExp> = {
  day_first: /^(?<day>\d{1,2}) (?<month>\d{1,2}) (?<year>\d{4}|\d{2})$/,
  month_first: /^(?<month>\d{1,2}) (?<day>\d{1,2}) (?<year>\d{4}|\d{2})$/,
};
const YEAR_OR_SEASON = /^(\d{4})(?: (\d{4}|\d{2}))?$/;
const MONTH_AND_YEAR = /^(\d{1,2}|[a-z]+) (\d{4})$/;

function normalizeDate(text: string): string {
  return toSearchKey(text.replace(TIME_SUFFIX, '').replace(AGE_SUFFIX, ''))
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(st|nd|rd|th|er)\b( of)?/, '$1');
}

/** Returns 1 to 12 for a month's number, name or unambiguous abbreviation, otherwise NaN. */
function parseMonth(text: string): number {
  const monthNumbers = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(text)) ? [index + 1] : [],
  );
  return Number(monthNumbers.length === 1 ? monthNumbers[0] : text);
}

function parseYear(text: string, maxYear: number): number {
  return text.length === 4 ? Number(text) : maxYear - ((maxYear - Number(text)) % 100);
}

function buildDate(year: number, month: number, day: number): ParseResult<CalendarDate> {
  const date = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return validateDate(date);
}

function validateDate(date: string): ParseResult<CalendarDate> {
  return calendarDateSchema.safeParse(date).success
    ? { value: date }
    : rejectValue('Not a real date from 1900 to 2100');
}

/**
 * Infers the order of day and month from all values of a column. `ambiguousValue` is set when the
 * order matters and the values show neither order, or both.
 */
export function inferDateOrder(values: string[]): {
  dateOrder?: DateOrder;
  ambiguousValue?: string;
} {
  const provenOrders = new Set<DateOrder>();
  let ambiguousValue: string | undefined;
  for (const value of values) {
    const parts = NUMERIC_DATES.day_first.exec(normalizeDate(value))?.slice(1, 3).map(Number);
    const [firstPart, secondPart] = parts ?? [];
    if (!firstPart || !secondPart || firstPart === secondPart) continue;
    if (Math.max(firstPart, secondPart) > 31) continue;
    if (firstPart <= 12 && secondPart <= 12) ambiguousValue ??= value;
    else if (secondPart <= 12) provenOrders.add('day_first');
    else if (firstPart <= 12) provenOrders.add('month_first');
    if (provenOrders.size > 1) return { ambiguousValue: ambiguousValue ?? value };
  }
  const [dateOrder] = provenOrders;
  if (ambiguousValue && !dateOrder) return { ambiguousValue };
  return { dateOrder: dateOrder ?? 'day_first' };
}

export function parseDate(
  text: string,
  { dateOrder, maxYear }: DateFormat,
): ParseResult<CalendarDate> {
  // A date cell that lost its format shows as a count of days.
  if (/^[1-9]\d{4}$/.test(text)) return validateDate(addDays(SPREADSHEET_EPOCH, Number(text)));

  const normalizedText = normalizeDate(text);
  if (!dateOrder && NUMERIC_DATES.day_first.test(normalizedText)) return { value: null };
  const { year, month, day } =
    [
      NUMERIC_DATES[dateOrder ?? 'day_first'],
      YEAR_FIRST_DATE,
      COMPACT_DATE,
      DAY_AND_MONTH_NAME,
      MONTH_NAME_AND_DAY,
    ]
      .map((pattern) => pattern.exec(normalizedText)?.groups)
      .find(Boolean) ?? {};
  if (!year || !month || !day) return rejectValue('Not a date with a day, a month and a year');
  return buildDate(parseYear(year, maxYear), parseMonth(month), Number(day));
}

/** Also reads a year or a season (2026/27) as 30 June, and a month as its last day. */
export function parseContractEndDate(text: string, format: DateFormat): ParseResult<CalendarDate> {
  const normalizedText = normalizeDate(text);
  const [, firstYear, secondYear] = YEAR_OR_SEASON.exec(normalizedText) ?? [];
  if (firstYear) {
    const endYear = Number(firstYear) + (secondYear ? 1 : 0);
    if (String(endYear).endsWith(secondYear ?? '')) return buildDate(endYear, 6, 30);
  }
  const [, monthText, yearText] = MONTH_AND_YEAR.exec(normalizedText) ?? [];
  if (!monthText) return parseDate(text, format);
  const [year, month] = [Number(yearText), parseMonth(monthText)];
  return buildDate(year, month, new Date(year, month, 0).getDate());
}
