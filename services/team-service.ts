import type { CoreServices } from './core-services';

export type TeamService = object;

export function createTeamService(_core: CoreServices): TeamService {
  return {};
}
