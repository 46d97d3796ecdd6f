import type { CalendarDate } from '../common';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function getExportFileName(today: CalendarDate): string {
  return `openside-${today}.xlsx`;
}
