import type { CoreServices } from './core-services';

export type ListService = object;

export function createListService(_core: CoreServices): ListService {
  return {};
}
