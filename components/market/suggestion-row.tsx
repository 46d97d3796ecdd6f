import type { ClientSummary, Opportunity } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClientTags } from '@/components/clients/client-tags';
import { Avatar } from '@/components/primitives/avatar';
import { Badge } from '@/components/primitives/badge';
import { Button } from '@/components/primitives/button';
import { ListRow } from '@/components/primitives/list-row';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { SPACING } from '@/constants/theme';
import { useOpportunityActions } from '@/hooks/market/use-opportunity-actions';
import { useLayout } from '@/hooks/use-layout';
import { useToday } from '@/hooks/use-today';
import { getClubLabel, getContractEndLabel } from '@/utils/client-labels';
import { joinDetails } from '@/utils/format';

interface SuggestionRowProps {
  summary: ClientSummary;
  opportunity: Opportunity;
}

/** A candidate, the reasons why he fits, and the button that puts him forward. */
export function SuggestionRow({ summary, opportunity }: SuggestionRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { isTablet } = useLayout();
  const { putPlayerForward } = useOpportunityActions(opportunity);
  const { client, name, level, contractEnd } = summary;

  return (
    <Row gap="none" style={styles.row}>
      <Column fill>
        <ListRow
          title={name}
          subtitle={joinDetails(getClubLabel(summary), level !== null && `Level ${level}`)}
          leading={isTablet && <Avatar name={name} />}
          hasChevron={false}
          onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
        >
          <Text variant="subtitle" color="textSecondary">
            {contractEnd ? getContractEndLabel(contractEnd, today) : 'No contract'}
          </Text>
          <Column gap="xs" style={styles.tags}>
            <ClientTags client={client} />
            {client.currentClubId === opportunity.clubId && (
              <Row>
                <Badge variant="tag" label="Already at this club" tone="warning" />
              </Row>
            )}
          </Column>
        </ListRow>
      </Column>
      <Button
        label="Put forward"
        aria-label={`Put forward ${name}`}
        variant="secondary"
        compact
        requiresConnection
        onPress={() => putPlayerForward(summary)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.md },
  tags: { paddingTop: SPACING.xs },
});
