import { parseImportFile } from '../src/modules/imports/parse-file';

export function parseFile(content, options = {}) {
  const bytes = Buffer.from(content);
  return parseImportFile({ bytes, options: { sport: 'rugby', ...options }, currentYear: 2025 });
}
