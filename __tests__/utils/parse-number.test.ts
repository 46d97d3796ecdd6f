import { parseTypedNumber } from '@/utils/parse-number';

test.each([
  ['120000', 120000],
  ['120 000', 120000],
  ['120,000', 120000],
  ['120.000', 120000],
  ['1,200,000.50', 1200000.5],
  ['120.000,5', 120000.5],
  ['', null],
  ['120k', NaN],
  ['1,2345', NaN],
  ['0.125', NaN],
])('"%s" parses to %s', (text, expectedValue) => {
  expect(parseTypedNumber(text)).toBe(expectedValue);
});
