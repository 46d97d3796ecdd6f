import { clientInputSchema } from '@openside/domain';

import { type ParseResult, rejectValue } from './parse-result';

const CENTIMETRES_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const KILOGRAMS_PER_POUND = 0.45359237;
const POUNDS_PER_STONE = 14;
const MAX_HEIGHT_METRES = 3;

function normalizeMeasurement(text: string): string {
  return text.normalize('NFKC').toLowerCase().replaceAll(' ', '').replace(',', '.');
}

function toCentimetres(text: string): number {
  const [, feet, inches = 0] = /^(\d)(?:['’′]|ft)(\d{1,2})?(?:["”]|['’′]{2}|in)?$/.exec(text) ?? [];
  if (feet) return (Number(feet) * INCHES_PER_FOOT + Number(inches)) * CENTIMETRES_PER_INCH;
  const amount = Number(/^([\d.]+)(c?m)?$/.exec(text.replace(/^(\d)m(\d\d)$/, '$1.$2'))?.[1]);
  return amount < MAX_HEIGHT_METRES ? amount * 100 : amount;
}

function toKilograms(text: string, defaultUnit: string): number {
  const [, stones, pounds = 0] = /^(\d{1,2})st(\d{1,2})?(?:lbs?)?$/.exec(text) ?? [];
  if (stones) return (Number(stones) * POUNDS_PER_STONE + Number(pounds)) * KILOGRAMS_PER_POUND;
  const [, amount, unit = defaultUnit] = /^([\d.]+)(?:(kg|kilo|lb)s?)?$/.exec(text) ?? [];
  return Number(amount) * (unit === 'lb' ? KILOGRAMS_PER_POUND : 1);
}

export function parseHeight(text: string): ParseResult<number> {
  const heightCm = Math.round(toCentimetres(normalizeMeasurement(text)));
  return clientInputSchema.shape.heightCm.safeParse(heightCm).success
    ? { value: heightCm }
    : rejectValue('Not a height from 100 to 250 cm');
}

/** A number without a unit is in kilograms, unless `header` names pounds. */
export function parseWeight(text: string, header: string): ParseResult<number> {
  const defaultUnit = /lb|pound/i.test(header) ? 'lb' : 'kg';
  const weightKg = Math.round(toKilograms(normalizeMeasurement(text), defaultUnit));
  return clientInputSchema.shape.weightKg.safeParse(weightKg).success
    ? { value: weightKg }
    : rejectValue('Not a weight from 30 to 250 kg');
}
