import type { CalendarDate } from '../common';
import type { Permit } from './schemas';

/** France's online renewal runs from 120 to 60 days before expiry. */
export const FRENCH_PERMIT_LEAD_DAYS = 120;

/** A permit that expires today is still valid. */
export function isPermitExpired(permit: Permit, today: CalendarDate): boolean {
  return permit.expiryDate < today;
}

/** Tests whether `clientPermits` holds a later permit of the same kind and country. */
export function isPermitRenewed(permit: Permit, clientPermits: readonly Permit[]): boolean {
  return clientPermits.some(
    ({ kind, country, expiryDate }) =>
      kind === permit.kind && country === permit.country && expiryDate > permit.expiryDate,
  );
}
