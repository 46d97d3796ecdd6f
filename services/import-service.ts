import type { CoreServices } from './core-services';

export type ImportService = object;

export function createImportService(_core: CoreServices): ImportService {
  return {};
}
