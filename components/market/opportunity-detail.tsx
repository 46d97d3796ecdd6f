import type { ReactElement } from 'react';

import { DeletedState } from '@/components/feedback/empty-state';
import { ReplicaBoundary } from '@/components/feedback/replica-boundary';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { ListSummaryRow } from '@/components/lists/list-summary-row';
import { NotesPanel } from '@/components/notes/notes-panel';
import { RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { useOpportunityLists } from '@/hooks/lists/use-list-summaries';
import { useRecord } from '@/hooks/use-replica';

import { OpportunityActions } from './opportunity-actions';
import { OpportunitySummaryCard } from './opportunity-summary-card';
import { PutForwardBar } from './put-forward-bar';
import { SubmissionSection } from './submission-section';
import { SuggestionSection } from './suggestion-section';

interface OpportunityDetailProps {
  opportunityId: string;
  onBack?(): void;
  onDeleted(): void;
}

/** An opportunity, as a stack screen or as the detail pane of Market. */
export function OpportunityDetail({
  opportunityId,
  onBack,
  onDeleted,
}: OpportunityDetailProps): ReactElement {
  const opportunity = useRecord('opportunities', opportunityId);
  const club = useRecord('clubs', opportunity?.clubId);
  const lists = useOpportunityLists(opportunityId);

  if (!opportunity || !club) {
    return (
      <Screen title="Opportunity" onBack={onBack}>
        <ReplicaBoundary>
          <DeletedState noun="opportunity" />
        </ReplicaBoundary>
      </Screen>
    );
  }

  const isOpen = opportunity.status === 'open';
  return (
    <Screen
      title="Opportunity"
      subtitle={club.name}
      onBack={onBack}
      actions={<OpportunityActions opportunity={opportunity} onDeleted={onDeleted} />}
    >
      <ScrollBody>
        <OpportunitySummaryCard opportunity={opportunity} club={club} />
        <SubmissionSection opportunityId={opportunityId} />
        {lists.length > 0 && (
          <Section title="Lists" count={lists.length}>
            <RowGroup>
              {lists.map((summary) => (
                <ListSummaryRow key={summary.list.id} summary={summary} />
              ))}
            </RowGroup>
          </Section>
        )}
        {isOpen && <SuggestionSection opportunity={opportunity} />}
        <Section title="Notes">
          <NotesPanel subjectField="opportunityId" subjectId={opportunityId} />
        </Section>
      </ScrollBody>
      {isOpen && <PutForwardBar opportunity={opportunity} />}
    </Screen>
  );
}
