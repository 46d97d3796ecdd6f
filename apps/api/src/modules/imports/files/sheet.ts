/** A date cell is a `YYYY-MM-DD` string, and an empty cell is `''`. */
export type Cell = string | number;

export interface SheetRow {
  /** Counts from 1, empty rows included. */
  rowNumber: number;
  cells: Cell[];
  /** True when a cell started with a space, as after the comma of an unquoted "Dupont, Antoine". */
  hasLeadingSpace: boolean;
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** The rows that have a value. */
  rows: SheetRow[];
  /** The number of further rows that were not parsed, as the sheet exceeds the row limit. */
  omittedRowCount?: number;
}

/** Removes invisible characters and repeated spaces. Line breaks stay, as they separate values. */
function normalizeCell(cell: Cell): Cell {
  if (typeof cell === 'number' || cell === '') return cell;
  return cell
    .normalize('NFC')
    .replace(/(?!\p{Join_Control})\p{Cf}/gu, '')
    .replace(/(?:(?!\n)[\s\p{Cc}])+/gu, ' ')
    .trim();
}

/** Returns undefined for a row without values. */
export function createSheetRow(rawCells: Cell[], rowNumber: number): SheetRow | undefined {
  const cells = rawCells.map(normalizeCell);
  if (getRowWidth(cells) === 0) return undefined;
  const hasLeadingSpace = rawCells.some((cell) => String(cell).startsWith(' '));
  return { rowNumber, cells, hasLeadingSpace };
}

/** Counts the cells up to the last value. */
export function getRowWidth(cells: Cell[]): number {
  return cells.findLastIndex((cell) => cell !== '') + 1;
}

export function countValues(cells: Cell[]): number {
  return cells.filter((cell) => cell !== '').length;
}

export function getCellText({ cells }: SheetRow, columnIndex: number): string {
  return String(cells[columnIndex] ?? '');
}

export function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ');
}
