import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '@/components/primitives/badge';
import { IconTile } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { LIST_STATUS_LABELS, LIST_STATUS_TONES } from '@/constants/labels/lists';
import type { ListSummary } from '@/stores/selectors/lists';
import { formatCount, joinDetails } from '@/utils/format';

/** Links to a list from an opportunity or a client. */
export function ListSummaryRow({ summary }: { summary: ListSummary }): ReactElement {
  const navigation = useNavigation();
  const { list, clubName, clientIds } = summary;

  return (
    <ListRow
      title={list.name}
      subtitle={joinDetails(clubName, formatCount(clientIds.length, 'player'))}
      leading={<IconTile name="list-outline" />}
      trailing={
        <Badge label={LIST_STATUS_LABELS[list.status]} tone={LIST_STATUS_TONES[list.status]} />
      }
      onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
    />
  );
}
