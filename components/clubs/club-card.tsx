import { getCountryName } from '@openside/domain';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/primitives/avatar';
import { Badge } from '@/components/primitives/badge';
import { PressableCard } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import type { ClubSummary } from '@/stores/selectors/clubs';
import { joinDetails } from '@/utils/format';

interface ClubCardProps {
  summary: ClubSummary;
  onPress(clubId: string): void;
}

export function ClubCard({ summary: { club, competition }, onPress }: ClubCardProps): ReactElement {
  const contact = club.contactName ?? club.contactEmail ?? club.contactPhone;
  return (
    <PressableCard onPress={() => onPress(club.id)}>
      <Row gap="md">
        <Avatar name={club.name} />
        <Column fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {club.name}
          </Text>
          <Text variant="subtitle" color="textSecondary" numberOfLines={1}>
            {joinDetails(competition?.name, getCountryName(club.country))}
          </Text>
          {contact !== null && (
            <Text variant="subtitle" color="textSecondary" numberOfLines={1}>
              {contact}
            </Text>
          )}
        </Column>
        {competition ? (
          <Badge label={`Level ${competition.level}`} />
        ) : (
          <Badge label="No level" tone="warning" />
        )}
      </Row>
    </PressableCard>
  );
}
