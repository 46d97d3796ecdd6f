const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

/**
 * Parses a non-negative number as typed in English or French: `120 000`, `120,000.50`,
 * `120.000,50`. No field takes more than two decimals, so a separator before three digits is a
 * thousands separator. Returns null for blank text and NaN for anything else.
 */
export function parseTypedNumber(text: string): number | null {
  const compactText = text.replace(/\s/g, '');
  if (compactText === '') return null;
  const [, integerPart = '', fraction = ''] = /^(.*?)(?:[.,](\d{0,2}))?$/.exec(compactText) ?? [];
  if (!/^\d+$/.test(integerPart) && !GROUPED_INTEGER.test(integerPart)) return NaN;
  return Number(`${integerPart.replace(/[.,]/g, '')}.${fraction}`);
}
