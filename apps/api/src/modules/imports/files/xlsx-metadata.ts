import { posix } from 'node:path';

import { strFromU8, type Unzipped } from 'fflate';

// Reads from the archive's XML what read-excel-file does not report.

export const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';

/** The first column of a range such as `B4:C9`, or one cell. */
interface ColumnRange {
  columnIndex: number;
  startRowIndex: number;
  /** Exclusive. */
  endRowIndex: number;
}

export interface SheetMetadata {
  /** The worksheet's entry in the archive. */
  path: string;
  mergedRanges: ColumnRange[];
  /** The cells with an error such as #N/A, which read-excel-file returns as empty. */
  errorCells: ColumnRange[];
}

function readXml(archive: Unzipped, path: string): string {
  return strFromU8(archive[path] ?? new Uint8Array());
}

function findTags(xml: string, tagName: string, attributeText = ''): string[] {
  return (
    xml.match(new RegExp(`<(?:\\w+:)?${tagName}(?=\\s)[^<]*?${attributeText}[^<]*`, 'g')) ?? []
  );
}

function getAttribute(tag: string, attributeName: string): string {
  return new RegExp(`[\\s:]${attributeName}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

function parseRange(reference: string): ColumnRange {
  const [, letters = '', firstRowNumber, lastRowNumber = firstRowNumber] =
    /^([A-Z]+)(\d+)(?::[A-Z]+(\d+))?$/.exec(reference) ?? [];
  const columnNumber = [...letters].reduce(
    (total, letter) => total * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
  return {
    columnIndex: columnNumber - 1,
    startRowIndex: Number(firstRowNumber) - 1,
    endRowIndex: Number(lastRowNumber),
  };
}

/** Returns one entry per sheet, in workbook order: null for a hidden sheet or a chart sheet. */
export function readSheetMetadata(archive: Unzipped): (SheetMetadata | null)[] {
  const worksheetPathsById = new Map(
    findTags(readXml(archive, RELATIONSHIPS_PATH), 'Relationship', '/worksheet"').map((tag) => [
      getAttribute(tag, 'Id'),
      posix.resolve('/xl', getAttribute(tag, 'Target')).slice(1),
    ]),
  );
  return findTags(readXml(archive, WORKBOOK_PATH), 'sheet').map((sheetTag) => {
    const path = worksheetPathsById.get(getAttribute(sheetTag, 'id'));
    if (!path || /hidden/i.test(getAttribute(sheetTag, 'state'))) return null;
    const xml = readXml(archive, path);
    return {
      path,
      mergedRanges: findTags(xml, 'mergeCell').map((tag) => parseRange(getAttribute(tag, 'ref'))),
      errorCells: findTags(xml, 'c', ' t="e"').map((tag) => parseRange(getAttribute(tag, 'r'))),
    };
  });
}

/** LibreOffice marks the 1904 date system with "true", and read-excel-file accepts only "1". */
export function hasUndetected1904Epoch(archive: Unzipped): boolean {
  return readXml(archive, WORKBOOK_PATH).includes(' date1904="true"');
}
