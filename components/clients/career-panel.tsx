import { formatDate } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { useCareerEntries } from '@/hooks/clients/use-client-records';
import { useReplica } from '@/hooks/use-replica';
import { formatCount, joinDetails } from '@/utils/format';

import { RecordSection } from './record-section';

export function CareerPanel({ clientId }: { clientId: string }): ReactElement {
  const navigation = useNavigation();
  const clubs = useReplica((replica) => replica.clubs);
  const entries = useCareerEntries(clientId);

  return (
    <RecordSection
      title="Clubs"
      addLabel="Add spell"
      emptyMessage="Add past and present clubs. They appear on the lists that you share."
      onAdd={() => navigation.navigate('CareerEntryEditor', { clientId })}
    >
      {entries.map(({ id, clubId, from, to, appearances }) => (
        <ListRow
          key={id}
          title={clubs.get(clubId)?.name ?? ''}
          subtitle={joinDetails(
            `${formatDate(from)} – ${to ? formatDate(to) : 'present'}`,
            appearances !== null && formatCount(appearances, 'appearance'),
          )}
          leading={<IconTile name="shield-outline" tone={to ? 'neutral' : 'success'} />}
          onPress={() => navigation.navigate('CareerEntryEditor', { clientId, careerEntryId: id })}
        />
      ))}
    </RecordSection>
  );
}
