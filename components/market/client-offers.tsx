import { getPositionLabel, type Submission } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListSummaryRow } from '@/components/lists/list-summary-row';
import { Card } from '@/components/primitives/card';
import { IconTile } from '@/components/primitives/icon';
import { Section } from '@/components/primitives/section';
import { Text } from '@/components/primitives/text';
import { useClientLists } from '@/hooks/lists/use-list-summaries';
import { useClientSubmissions } from '@/hooks/market/use-submissions';
import { useRecord } from '@/hooks/use-replica';
import { joinDetails } from '@/utils/format';

import { PagedRowGroup } from './paged-row-group';
import { SubmissionRow } from './submission-row';

function OfferRow({ submission }: { submission: Submission }): ReactElement | null {
  const navigation = useNavigation();
  const opportunity = useRecord('opportunities', submission.opportunityId);
  const club = useRecord('clubs', opportunity?.clubId);
  if (!opportunity || !club) return null;

  return (
    <SubmissionRow
      submission={submission}
      title={club.name}
      subtitle={joinDetails(
        getPositionLabel(opportunity.position),
        opportunity.status === 'closed' && 'Closed',
      )}
      leading={<IconTile name="briefcase-outline" />}
      onPress={() => navigation.navigate('OpportunityDetail', { opportunityId: opportunity.id })}
    />
  );
}

/** Every opportunity and list in which the client was offered. */
export function ClientOffers({ clientId }: { clientId: string }): ReactElement {
  const submissions = useClientSubmissions(clientId);
  const lists = useClientLists(clientId);

  return (
    <Section title="Offered to clubs">
      {submissions.length > 0 && (
        <PagedRowGroup
          items={submissions}
          renderRow={(submission) => <OfferRow key={submission.id} submission={submission} />}
        />
      )}
      {lists.length > 0 && (
        <PagedRowGroup
          items={lists}
          renderRow={(summary) => <ListSummaryRow key={summary.list.id} summary={summary} />}
        />
      )}
      {submissions.length + lists.length === 0 && (
        <Card>
          <Text color="textSecondary">
            Not offered yet. Put this client forward from Market, or use “Add to list”.
          </Text>
        </Card>
      )}
    </Section>
  );
}
