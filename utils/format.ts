import { type CalendarDate, countDaysBetween, formatDate, toCalendarDate } from '@openside/domain';
import dayjs from 'dayjs';

const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns `1 client` or `2,000 clients`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatMoney(amount: number, currency: string): string {
  const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
  return new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency,
    minimumFractionDigits,
    maximumFractionDigits: 2,
  }).format(amount);
}

/** Returns `today`, `tomorrow`, `yesterday`, `in 12 days` or `3 days ago`. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount === -1) return 'yesterday';
  const duration = formatCount(Math.abs(dayCount), 'day');
  return dayCount > 0 ? `in ${duration}` : `${duration} ago`;
}

/** Formats an instant in local time: `Today, 14:05`, `Yesterday, 09:00` or `3 Jan 2027, 18:30`. */
export function formatTimestamp(instant: string | number, today: CalendarDate): string {
  const date = toCalendarDate(instant);
  const dayLabel = ['Today', 'Yesterday'][countDaysBetween(date, today)] ?? formatDate(date);
  return `${dayLabel}, ${dayjs(instant).format('HH:mm')}`;
}

/** Joins the non-empty parts of a secondary line with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return (
    initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('')
  ).toUpperCase();
}
