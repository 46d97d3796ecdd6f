import { getPositionLabel } from '@openside/domain';
import { memo, type ReactElement } from 'react';

import { Avatar } from '@/components/primitives/avatar';
import { Badge } from '@/components/primitives/badge';
import { PressableCard } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { MarketRow } from '@/stores/selectors/market';
import { formatCount, joinDetails } from '@/utils/format';
import { formatLevelRange } from '@/utils/market-labels';

import { OpportunityDeadline } from './opportunity-deadline';

interface OpportunityCardProps {
  row: MarketRow;
  isSelected: boolean;
  onPress(opportunityId: string): void;
}

export const OpportunityCard = memo(function OpportunityCard({
  row,
  isSelected,
  onPress,
}: OpportunityCardProps): ReactElement {
  const { opportunity, clubName, submissionCount, answerCount, interestedCount } = row;

  return (
    <PressableCard isSelected={isSelected} onPress={() => onPress(opportunity.id)}>
      <Row gap="md">
        <Avatar name={clubName} />
        <Column fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {clubName}
          </Text>
          <Text variant="subtitle" color="textSecondary" numberOfLines={2}>
            {joinDetails(getPositionLabel(opportunity.position), formatLevelRange(opportunity))}
          </Text>
        </Column>
        <OpportunityDeadline opportunity={opportunity} />
      </Row>
      <Row gap="xs" wrap>
        <Badge
          label={`${submissionCount} put forward`}
          tone={submissionCount > 0 ? 'info' : 'neutral'}
        />
        <Badge label={formatCount(answerCount, 'answer')} />
        {interestedCount > 0 && <Badge label={`${interestedCount} interested`} tone="success" />}
      </Row>
    </PressableCard>
  );
});
