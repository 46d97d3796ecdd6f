import type { Cell, FileContent, Sheet } from 'write-excel-file/node';

const COLUMN_WIDTHS = { narrow: 16, medium: 26, wide: 60 };

export type ExportSheet = Sheet<FileContent>;

export interface ExportColumn<Item> {
  header: string;
  width: keyof typeof COLUMN_WIDTHS;
  getCell(item: Item): Cell;
}

type ValueGetter<Item, Value = string> = (item: Item) => Value | null | undefined;

/** The cells have the text format, so a value that starts with "=" stays text after an edit too. */
export function createTextColumn<Item>(
  header: string,
  getValue: ValueGetter<Item>,
  width: ExportColumn<Item>['width'] = 'medium',
): ExportColumn<Item> {
  function getCell(item: Item): Cell {
    const value = getValue(item);
    return value ? { type: String, value, format: '@' } : null;
  }
  return { header, width, getCell };
}

/** Writes an enumeration value in words: `work_permit` as "Work permit". */
export function createEnumColumn<Item>(
  header: string,
  getValue: ValueGetter<Item>,
): ExportColumn<Item> {
  return createTextColumn(
    header,
    (item) =>
      getValue(item)
        ?.replaceAll('_', ' ')
        .replace(/^./, (letter) => letter.toUpperCase()),
    'narrow',
  );
}

export function createNumberColumn<Item>(
  header: string,
  getValue: ValueGetter<Item, number>,
): ExportColumn<Item> {
  return { header, width: 'narrow', getCell: getValue };
}

/** `new Date` reads a calendar date as UTC midnight, and the writer converts from UTC. */
export function createDateColumn<Item>(
  header: string,
  getValue: ValueGetter<Item>,
  format = 'yyyy-mm-dd',
): ExportColumn<Item> {
  function getCell(item: Item): Cell {
    const value = getValue(item);
    return value ? { type: Date, value: new Date(value), format } : null;
  }
  return { header, width: 'narrow', getCell };
}

export function createTimestampColumn<Item>(
  header: string,
  getValue: ValueGetter<Item>,
): ExportColumn<Item> {
  return { ...createDateColumn(`${header} (UTC)`, getValue, 'yyyy-mm-dd hh:mm'), width: 'medium' };
}

export function buildSheet<Item>(
  name: string,
  items: Item[],
  columns: ExportColumn<NoInfer<Item>>[],
): ExportSheet {
  return {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ width }) => ({ width: COLUMN_WIDTHS[width] })),
    data: [
      columns.map(({ header }) => ({ value: header, fontWeight: 'bold' })),
      ...items.map((item) => columns.map(({ getCell }) => getCell(item))),
    ],
  };
}
