import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/universal';

/** Builds an XLSX file from `{ sheetName: rows }`. */
export async function buildWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return Buffer.from(await writeXlsxFile(sheets).toArrayBuffer());
}

/** Edits one XML entry of a workbook, to add markup that write-excel-file does not produce. */
export function replaceXml(workbook, path, pattern, replacement) {
  const archive = unzipSync(workbook);
  const xml = strFromU8(archive[path]);
  if (!xml.match(pattern)) throw new Error(`${path} does not match ${pattern}: ${xml}`);
  return Buffer.from(zipSync({ ...archive, [path]: strToU8(xml.replace(pattern, replacement)) }));
}

/** Posts `content` to /imports as `agent`. By default this is a real run for a French rugby agency. */
export async function postImport(server, agent, content, overrides = {}) {
  const body = new FormData();
  const fields = { sport: 'rugby', dryRun: false, defaultClubCountry: 'FR', ...overrides };
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', new Blob([content]), 'clients');
  const response = await fetch(`${server.baseUrl}/imports`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${agent.sessionToken}` },
    body,
  });
  return { status: response.status, body: await response.json() };
}
