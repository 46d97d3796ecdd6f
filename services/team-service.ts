import type { Agent } from '@openside/domain';

import type { ApiResult } from './api-result';
import type { CoreServices } from './core-services';

/** The admin's actions on agents. Each applies its response to the replica. */
export interface TeamService {
  /** Mails an invite. Inviting an address again revokes its earlier link. */
  inviteAgent(email: string): Promise<ApiResult<Agent>>;
  /** Removes an agent who has not accepted, with his invite. */
  revokeInvite(agentId: string): Promise<ApiResult<unknown>>;
  deactivateAgent(agentId: string, successorAgentId: string): Promise<ApiResult<Agent>>;
  reactivateAgent(agentId: string): Promise<ApiResult<Agent>>;
}

export function createTeamService({ http, records, replica }: CoreServices): TeamService {
  function postAgentRequest(url: string, data: object = {}): Promise<ApiResult<Agent>> {
    return records.sendRecordRequest('agents', { method: 'POST', url, data });
  }

  return {
    inviteAgent: (email) => postAgentRequest('/invites', { email }),
    async revokeInvite(agentId) {
      const result = await http.sendRequest({ method: 'DELETE', url: `/agents/${agentId}/invite` });
      if (result.ok) void replica.applyWriteResponse({ deletedIds: { agents: [agentId] } });
      return result;
    },
    deactivateAgent: (agentId, successorAgentId) =>
      postAgentRequest(`/agents/${agentId}/deactivate`, { successorAgentId }),
    reactivateAgent: (agentId) => postAgentRequest(`/agents/${agentId}/reactivate`),
  };
}
