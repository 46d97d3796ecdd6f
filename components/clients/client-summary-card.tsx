import { type ClientSummary, getAge } from '@openside/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { Avatar } from '@/components/primitives/avatar';
import { Card } from '@/components/primitives/card';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useClientActions } from '@/hooks/clients/use-client-actions';
import { useToday } from '@/hooks/use-today';
import { getClubLabel } from '@/utils/client-labels';
import { joinDetails } from '@/utils/format';

import { ClientTags } from './client-tags';

const LONG_NAME_LENGTH = 32;

export function ClientSummaryCard({ summary }: { summary: ClientSummary }): ReactElement {
  const { client, name } = summary;
  const today = useToday();
  const { handleRestore } = useClientActions(client);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} size={80} />
        <Column fill gap="xs">
          <Text variant={name.length > LONG_NAME_LENGTH ? 'heading' : 'detailName'} selectable>
            {name}
          </Text>
          <Text variant="subtitle" color="textSecondary">
            {joinDetails(
              getClubLabel(summary),
              client.birthDate && `Age ${getAge(client.birthDate, today)}`,
            )}
          </Text>
          <ClientTags client={client} />
        </Column>
      </Row>
      {client.archived && (
        <Banner
          tone="warning"
          icon="archive-outline"
          title="This client is archived"
          message="No deadlines or reminders are tracked."
          action={{ label: 'Restore', requiresConnection: true, onPress: handleRestore }}
        />
      )}
    </Card>
  );
}
