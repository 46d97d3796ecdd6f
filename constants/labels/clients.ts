import type { ClientType, EligibilityStatus, JiffStatus } from '@openside/domain';

export const CLIENT_TYPE_LABELS: Record<ClientType, string> = {
  player: 'Player',
  coach: 'Coach',
  staff: 'Staff',
};

export const JIFF_STATUS_LABELS: Record<JiffStatus, string> = {
  yes: 'Yes',
  no: 'No',
  unknown: 'Unknown',
};

export const ELIGIBILITY_STATUS_LABELS: Record<EligibilityStatus, string> = {
  eligible: 'Eligible',
  capped: 'Capped',
  pending: 'Pending',
  ineligible: 'Ineligible',
};
