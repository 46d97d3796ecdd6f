import { posix } from 'node:path';

import { strFromU8, type Unzipped } from 'fflate';

import type { Cell } from './sheet';

// read-excel-file does not report merged ranges, so they are read from the archive's XML.

export const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';

function findTags(archive: Unzipped, path: string, tagName: string): string[] {
  const xml = strFromU8(archive[path] ?? new Uint8Array());
  return xml.match(new RegExp(`<(?:\\w+:)?${tagName}\\s[^<]*`, 'g')) ?? [];
}

function getAttribute(tag: string, attributeName: string): string {
  return new RegExp(`[\\s:]${attributeName}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

/** Returns the archive paths of the worksheets in workbook order, without chart sheets. */
function getWorksheetPaths(archive: Unzipped): string[] {
  const pathsById = new Map(
    findTags(archive, RELATIONSHIPS_PATH, 'Relationship')
      .filter((tag) => getAttribute(tag, 'Type').endsWith('/worksheet'))
      .map((tag) => [
        getAttribute(tag, 'Id'),
        posix.resolve('/xl', getAttribute(tag, 'Target')).slice(1),
      ]),
  );
  return findTags(archive, WORKBOOK_PATH, 'sheet').flatMap(
    (tag) => pathsById.get(getAttribute(tag, 'id')) ?? [],
  );
}

/** Converts column letters to an index: 0 for A, 26 for AA. */
function toColumnIndex(letters: string): number {
  return [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** Copies a value that is merged over several rows, such as a squad's club, into each of them. */
export function fillMergedCells(grid: Cell[][], archive: Unzipped, sheetIndex: number): void {
  const worksheetPath = getWorksheetPaths(archive)[sheetIndex] ?? '';
  for (const tag of findTags(archive, worksheetPath, 'mergeCell')) {
    const [, columnLetters, firstRowNumber, lastRowNumber] =
      /^([A-Z]+)(\d+):[A-Z]+(\d+)$/.exec(getAttribute(tag, 'ref')) ?? [];
    if (!columnLetters) continue;
    const columnIndex = toColumnIndex(columnLetters);
    const [firstRow, ...otherRows] = grid.slice(Number(firstRowNumber) - 1, Number(lastRowNumber));
    const value = firstRow?.[columnIndex];
    if (value === undefined) continue;
    for (const row of otherRows) row[columnIndex] = value;
  }
}
