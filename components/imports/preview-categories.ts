import {
  formatDate,
  getCountryName,
  type ImportDuplicateRow,
  type ImportPreviewRow,
  type ImportResult,
  type ImportRowError,
} from '@openside/domain';

import type { Tone } from '@/constants/theme';
import { joinDetails } from '@/utils/format';

import type { Notice } from './preview-cards';

export type PreviewItem = ImportPreviewRow | Notice;

interface PreviewCategory {
  label: string;
  tone: Tone;
  /** Exceeds the length of `items` when the server truncated the list. */
  count: number;
  items: PreviewItem[];
  emptyMessage: string;
}

function describeClub({ name, country }: ImportResult['newClubs'][number]): Notice {
  return {
    icon: 'shield-outline',
    tone: 'info',
    title: name,
    subtitle: getCountryName(country ?? ''),
  };
}

function describeDuplicate({
  rowNumber,
  name,
  birthDate,
  originalRowNumber,
}: ImportDuplicateRow): Notice {
  return {
    icon: 'copy-outline',
    tone: 'warning',
    title: name,
    subtitle: joinDetails(
      `Row ${rowNumber}`,
      birthDate ? `Born ${formatDate(birthDate)}` : 'No date of birth',
    ),
    message: `${originalRowNumber ? `Same as row ${originalRowNumber}` : 'Already a client'}. Row skipped.`,
  };
}

function describeRowError({ rowNumber, column, value, message }: ImportRowError): Notice {
  return {
    icon: 'alert-circle-outline',
    tone: 'error',
    title: joinDetails(`Row ${rowNumber}`, column),
    subtitle: value && `“${value}”`,
    message,
  };
}

export function getPreviewCategories(result: ImportResult): PreviewCategory[] {
  return [
    {
      label: 'Clients',
      tone: 'success',
      count: result.createdCount,
      items: result.preview,
      emptyMessage: 'No new clients. Duplicates and Problems show why.',
    },
    {
      label: 'New clubs',
      tone: 'info',
      count: result.newClubs.length,
      items: result.newClubs.map(describeClub),
      emptyMessage: 'No new clubs.',
    },
    {
      label: 'Duplicates',
      tone: 'warning',
      count: result.duplicateCount,
      items: result.duplicates.map(describeDuplicate),
      emptyMessage: 'No row has the same name and date of birth as a client or another row.',
    },
    {
      label: 'Problems',
      tone: 'error',
      count: result.rowErrorCount,
      items: result.rowErrors.map(describeRowError),
      emptyMessage: 'Every value could be read.',
    },
  ];
}
