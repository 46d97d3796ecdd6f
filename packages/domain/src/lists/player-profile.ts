import {
  type CareerEntry,
  type Client,
  type Eligibility,
  getClientName,
  getPositionLabel,
  type JiffStatus,
} from '../clients';
import { type CalendarDate, compareStrings, formatDate, getAge, getCountryName } from '../common';

const JIFF_LABELS: Record<JiffStatus, string | null> = {
  yes: 'JIFF',
  no: 'Non-JIFF',
  unknown: null,
};

export interface ProfileSource {
  client: Client;
  contractEnd: CalendarDate | null;
  eligibilities: readonly Eligibility[];
  careerEntries: readonly CareerEntry[];
  clubs: { get(clubId: string): { name: string } | undefined };
}

/**
 * Everything that a club may see of a client, as display text. The club page and its preview in
 * the app render only this, so a field that is absent here cannot reach a club.
 */
export interface PlayerProfile {
  clientId: string;
  name: string;
  positions: string[];
  isJiff: boolean;
  jiffLabel: string | null;
  /** Values by label; null when unknown. */
  measurements: Record<string, string | null>;
  details: Record<string, string | null>;
  /** Latest first. */
  career: { period: string; clubName: string; appearances: number | null }[];
}

function formatPeriod({ from, to }: CareerEntry): string {
  const startYear = from.slice(0, 4);
  const endYear = to?.slice(0, 4) ?? 'present';
  return startYear === endYear ? startYear : `${startYear}–${endYear}`;
}

export function buildPlayerProfile(
  { client, contractEnd, eligibilities, careerEntries, clubs }: ProfileSource,
  today: CalendarDate,
): PlayerProfile {
  const { birthDate, heightCm, weightKg } = client;
  const clubName = clubs.get(client.currentClubId ?? '')?.name;
  const eligibilityLabels = eligibilities.map(
    ({ country, status }) => `${getCountryName(country)} (${status})`,
  );

  return {
    clientId: client.id,
    name: getClientName(client),
    positions: client.positions.map(getPositionLabel),
    isJiff: client.jiffStatus === 'yes',
    jiffLabel: JIFF_LABELS[client.jiffStatus],
    measurements: {
      Age: birthDate ? String(getAge(birthDate, today)) : null,
      Height: heightCm ? `${heightCm} cm` : null,
      Weight: weightKg ? `${weightKg} kg` : null,
    },
    details: {
      'Current club': clubName ?? (client.type === 'player' ? 'Free agent' : null),
      'Contract end': contractEnd && formatDate(contractEnd),
      Nationality: client.nationality.map(getCountryName).join(', ') || null,
      Eligibility: eligibilityLabels.sort().join(', ') || null,
    },
    career: [...careerEntries]
      .sort((left, right) => compareStrings(right.from, left.from))
      .map((entry) => ({
        period: formatPeriod(entry),
        clubName: clubs.get(entry.clubId)?.name ?? '',
        appearances: entry.appearances,
      })),
  };
}
