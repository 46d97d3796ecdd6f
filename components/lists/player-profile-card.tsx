import type { PlayerProfile } from '@openside/domain';
import type { ReactElement } from 'react';

import { FieldFrame } from '@/components/forms/field-frame';
import { Avatar } from '@/components/primitives/avatar';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { DetailGrid } from '@/components/primitives/detail-grid';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { formatCount, joinDetails } from '@/utils/format';

export function PlayerProfileCard({ profile }: { profile: PlayerProfile }): ReactElement {
  const { name, positions, isJiff, jiffLabel, measurements, details, career } = profile;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Column fill gap="xs">
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Row gap="xs" wrap>
            {positions.map((position, index) => (
              <Badge key={index} variant="tag" label={position} />
            ))}
            {jiffLabel && (
              <Badge variant="tag" label={jiffLabel} tone={isJiff ? 'success' : 'neutral'} />
            )}
          </Row>
        </Column>
      </Row>
      <DetailGrid details={{ ...measurements, ...details }} />
      {career.length > 0 && (
        <FieldFrame label="Career">
          {career.map(({ period, clubName, appearances }, index) => (
            <Text key={index} variant="subtitle">
              {joinDetails(
                period,
                clubName,
                appearances !== null && formatCount(appearances, 'match', 'matches'),
              )}
            </Text>
          ))}
        </FieldFrame>
      )}
    </Card>
  );
}
