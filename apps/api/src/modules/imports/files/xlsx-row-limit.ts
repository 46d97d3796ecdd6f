import { MAX_IMPORT_ROW_COUNT } from '@openside/domain';
import { strFromU8, strToU8, type Unzipped } from 'fflate';

import { HEADER_SEARCH_ROW_COUNT } from '../columns/table';

const ROW_END_TAG = /<\/(?:\w+:)?row>/;
/** The end of a non-empty value or inline string. */
const VALUE_END_TAG = /[^>]<\/(?:\w+:)?[vt]>/;

/**
 * Cuts each worksheet of `archive` that exceeds the row limit down to the rows that identify its
 * header, so that it is refused without being parsed and the other sheets stay importable.
 * Returns the number of removed rows with values, by worksheet path.
 */
export function truncateOversizedSheets(archive: Unzipped): Map<string, number> {
  const omittedRowCounts = new Map<string, number>();
  for (const [path, bytes] of Object.entries(archive)) {
    const xml = strFromU8(bytes);
    const rowEndTag = ROW_END_TAG.exec(xml)?.[0];
    if (!rowEndTag) continue;
    const segments = xml.split(rowEndTag);
    const rowIndexes = segments.flatMap((segment, index) =>
      VALUE_END_TAG.test(segment) ? index : [],
    );
    if (rowIndexes.length <= MAX_IMPORT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT) continue;

    const omittedIndexes = rowIndexes.slice(HEADER_SEARCH_ROW_COUNT + 1);
    const keptSegments = [...segments.slice(0, omittedIndexes[0]), segments.at(-1)];
    archive[path] = strToU8(keptSegments.join(rowEndTag));
    omittedRowCounts.set(path, omittedIndexes.length);
  }
  return omittedRowCounts;
}
