import { type ClientSummary, type Opportunity, type OpportunityStatus } from '@openside/domain';

import { useServices } from '../use-services';

interface OpportunityActions {
  putPlayerForward(summary: ClientSummary): Promise<void>;
  setStatus(status: OpportunityStatus): Promise<void>;
  deleteOpportunity(onDeleted: () => void): Promise<void>;
}

export function useOpportunityActions(opportunity: Opportunity): OpportunityActions {
  const { adapters, feedback, records } = useServices();

  return {
    putPlayerForward({ client, name }) {
      // Retry reuses this id, so a lost response is not reported as a duplicate.
      const id = adapters.random.createUuid();
      const values = { id, opportunityId: opportunity.id, clientId: client.id };
      return feedback.runAction(
        () => records.createRecord('submissions', values),
        () => feedback.showSuccess(`${name} put forward`),
      );
    },
    setStatus: (status) =>
      feedback.runAction(
        () => records.updateRecord('opportunities', { ...opportunity, status }),
        () =>
          feedback.showSuccess(status === 'open' ? 'Opportunity reopened' : 'Opportunity closed'),
      ),
    deleteOpportunity: (onDeleted) =>
      feedback.runDeletion({
        noun: 'Opportunity',
        warning:
          'The record of who was put forward and the club’s answers are deleted too. Close it instead to keep them.',
        deleteRecord: () => records.deleteRecord('opportunities', opportunity.id),
        onDeleted,
      }),
  };
}
