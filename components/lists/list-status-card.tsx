import {
  type ClubList,
  formatDate,
  getPositionLabel,
  isLaterListStatus,
  LIST_STATUSES,
} from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/feedback/banner';
import { Avatar } from '@/components/primitives/avatar';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { ListRow } from '@/components/primitives/list-row';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { SPACING } from '@/constants/theme';
import { useListActions } from '@/hooks/lists/use-list-actions';
import { useRecord } from '@/hooks/use-replica';

import { ListStatusStepper } from './list-status-stepper';

/** A list's name, club, status and link. */
export function ListStatusCard({ list }: { list: ClubList }): ReactElement {
  const navigation = useNavigation();
  const clubName = useRecord('clubs', list.clubId)?.name ?? '';
  const opportunity = useRecord('opportunities', list.opportunityId);
  const { activeLinkExpiresAt, setStatus, handleRevokeLinks } = useListActions(list);
  const laterStatuses = LIST_STATUSES.filter((status) => isLaterListStatus(status, list.status));

  return (
    <Card>
      <Column>
        <Text variant="title" selectable>
          {list.name}
        </Text>
        <Column style={styles.clubRow}>
          <ListRow
            title={clubName}
            subtitle={
              opportunity
                ? `Opportunity: ${getPositionLabel(opportunity.position)}`
                : 'No opportunity linked, so the club can view but not answer'
            }
            leading={<Avatar name={clubName} />}
            onPress={
              opportunity &&
              (() => navigation.navigate('OpportunityDetail', { opportunityId: opportunity.id }))
            }
          />
        </Column>
      </Column>
      <ListStatusStepper list={list} />
      {laterStatuses.length > 0 && (
        <Row wrap>
          {laterStatuses.map((status) => (
            <Button
              key={status}
              label={`Mark ${status}`}
              variant="outline"
              compact
              fill
              requiresConnection
              onPress={() => setStatus(status)}
            />
          ))}
        </Row>
      )}
      {activeLinkExpiresAt && (
        <Banner
          tone="info"
          icon="link-outline"
          title={`Link active until ${formatDate(activeLinkExpiresAt)}`}
          action={{ label: 'Revoke', requiresConnection: true, onPress: handleRevokeLinks }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, so that it aligns with the card's content.
  clubRow: { marginHorizontal: -SPACING.md },
});
