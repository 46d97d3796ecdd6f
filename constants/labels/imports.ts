import type { DateOrder, ImportField, Sport } from '@openside/domain';

export const IMPORT_STEP_LABELS = {
  file: 'File',
  columns: 'Columns',
  details: 'Details',
  preview: 'Preview',
};
export type ImportStep = keyof typeof IMPORT_STEP_LABELS;

export const SPORT_LABELS: Record<Sport, string> = { rugby: 'Rugby', football: 'Football' };

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day first (31/12)',
  month_first: 'Month first (12/31)',
};

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  type: 'Client type',
  birthDate: 'Date of birth',
  positions: 'Positions',
  nationality: 'Nationality',
  club: 'Club',
  jiffStatus: 'JIFF',
  phone: 'Phone',
  email: 'E-mail',
  heightCm: 'Height',
  weightKg: 'Weight',
  mandateEndDate: 'Mandate end',
  contractStartDate: 'Contract start',
  contractEndDate: 'Contract end',
  sport: 'Sport',
  clubCountry: 'Club country',
  archived: 'Archived',
};
