import { type Club, getPositionLabel, type Opportunity } from '@openside/domain';
import type { ReactElement } from 'react';

import { ContactActions } from '@/components/clients/contact-actions';
import { Banner } from '@/components/feedback/banner';
import { FieldFrame } from '@/components/forms/field-frame';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useOpportunityActions } from '@/hooks/market/use-opportunity-actions';
import { useRecord } from '@/hooks/use-replica';
import { joinDetails } from '@/utils/format';
import { formatLevelRange } from '@/utils/market-labels';

import { OpportunityDeadline } from './opportunity-deadline';

interface OpportunitySummaryCardProps {
  opportunity: Opportunity;
  club: Club;
}

export function OpportunitySummaryCard({
  opportunity,
  club,
}: OpportunitySummaryCardProps): ReactElement {
  const competition = useRecord('competitions', club.competitionId);
  const { setStatus } = useOpportunityActions(opportunity);
  const { contactName, contactPhone, contactEmail } = club;

  return (
    <Card>
      <Column gap="xs">
        <Text variant="detailName" selectable>
          {getPositionLabel(opportunity.position)}
        </Text>
        <Row gap="md" align="flex-start">
          <Column fill gap="xs">
            <Text variant="subtitle" color="textSecondary">
              {joinDetails(club.name, competition?.name)}
            </Text>
            <Row>
              <Badge label={formatLevelRange(opportunity)} />
            </Row>
          </Column>
          <OpportunityDeadline opportunity={opportunity} />
        </Row>
      </Column>
      {opportunity.requirements !== '' && (
        <FieldFrame label="Requirements">
          <Text selectable>{opportunity.requirements}</Text>
        </FieldFrame>
      )}
      {(contactName ?? contactPhone ?? contactEmail) !== null && (
        <FieldFrame label={joinDetails('Club contact', contactName)}>
          <ContactActions phone={contactPhone} email={contactEmail} />
        </FieldFrame>
      )}
      {opportunity.status === 'closed' && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title="This opportunity is closed"
          message="Reopen it to put more players forward."
          action={{ label: 'Reopen', requiresConnection: true, onPress: () => setStatus('open') }}
        />
      )}
    </Card>
  );
}
