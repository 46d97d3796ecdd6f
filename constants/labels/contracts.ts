import type {
  ContractStatus,
  ExitDecision,
  OptionDecision,
  OptionKind,
  OptionParty,
  PermitKind,
} from '@openside/domain';

export const CONTRACT_STATUS_LABELS: Record<ContractStatus, string> = {
  active: 'Active',
  ended: 'Ended',
  terminated: 'Terminated',
};

export const OPTION_KIND_LABELS: Record<OptionKind, string> = {
  extension: 'Extension',
  buyout: 'Buyout',
  other: 'Other',
};

export const OPTION_TITLES: Record<OptionKind, string> = {
  extension: 'Extension option',
  buyout: 'Buyout option',
  other: 'Option',
};

export const OPTION_PARTY_LABELS: Record<OptionParty, string> = {
  club: 'Club',
  player: 'Player',
  mutual: 'Mutual',
};

export const OPTION_DECISION_LABELS: Record<OptionDecision, string> = {
  pending: 'Pending',
  exercised: 'Exercised',
  declined: 'Declined',
};

export const EXIT_DECISION_LABELS: Record<ExitDecision, string> = {
  pending: 'Pending',
  used: 'Used',
  lapsed: 'Lapsed',
};

export const PERMIT_KIND_LABELS: Record<PermitKind, string> = {
  visa: 'Visa',
  work_permit: 'Work permit',
};

export const CURRENCY_CODES = ['EUR', 'GBP', 'USD', 'CHF', 'JPY', 'AUD', 'NZD', 'ZAR'];
