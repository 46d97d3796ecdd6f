import { formatDate, getCountryName, isPermitExpired, isPermitRenewed } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RecordSection } from '@/components/clients/record-section';
import { DeadlineDate } from '@/components/contracts/deadline-date';
import { IconTile } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { PERMIT_KIND_LABELS } from '@/constants/labels/contracts';
import { usePermits } from '@/hooks/clients/use-client-records';
import { useToday } from '@/hooks/use-today';
import { joinDetails } from '@/utils/format';

export function PermitSection({ clientId }: { clientId: string }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const permits = usePermits(clientId);

  return (
    <RecordSection
      title="Visas and permits"
      addLabel="Add permit"
      emptyMessage="Add a visa or work permit to be reminded before it expires."
      onAdd={() => navigation.navigate('PermitEditor', { clientId })}
    >
      {permits.map((permit) => (
        <ListRow
          key={permit.id}
          title={joinDetails(PERMIT_KIND_LABELS[permit.kind], getCountryName(permit.country))}
          subtitle={joinDetails(
            permit.number,
            `Issued ${formatDate(permit.issueDate)}`,
            isPermitRenewed(permit, permits) && 'Renewed',
          )}
          leading={
            <IconTile
              name="id-card-outline"
              tone={isPermitExpired(permit, today) ? 'error' : 'neutral'}
            />
          }
          trailing={<DeadlineDate date={permit.expiryDate} pastLabel="Expired" />}
          onPress={() => navigation.navigate('PermitEditor', { clientId, permitId: permit.id })}
        />
      ))}
    </RecordSection>
  );
}
