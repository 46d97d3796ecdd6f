import { type Client, type EligibilityStatus, getCountryName } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PermitSection } from '@/components/permits/permit-section';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Chip } from '@/components/primitives/chip';
import { IconTile } from '@/components/primitives/icon';
import { ListRow } from '@/components/primitives/list-row';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { ELIGIBILITY_STATUS_LABELS, JIFF_STATUS_LABELS } from '@/constants/labels/clients';
import type { Tone } from '@/constants/theme';
import { useClientActions } from '@/hooks/clients/use-client-actions';
import { useEligibilities } from '@/hooks/clients/use-client-records';
import { toChoices } from '@/utils/choices';

import { RecordSection } from './record-section';

const STATUS_TONES: Record<EligibilityStatus, Tone> = {
  eligible: 'success',
  capped: 'info',
  pending: 'warning',
  ineligible: 'neutral',
};

export function EligibilityPanel({ client }: { client: Client }): ReactElement {
  const navigation = useNavigation();
  const { updateClient } = useClientActions(client);
  const clientId = client.id;
  const eligibilities = useEligibilities(clientId);

  return (
    <>
      {client.type === 'player' && (
        <Card>
          <Row wrap justify="space-between">
            <Column>
              <Text variant="rowTitle">JIFF status</Text>
              <Text variant="subtitle" color="textSecondary">
                Trained in French rugby
              </Text>
            </Column>
            <Row>
              {toChoices(JIFF_STATUS_LABELS).map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  aria-label={`JIFF ${value}`}
                  isSelected={value === client.jiffStatus}
                  requiresConnection
                  onPress={() => updateClient({ jiffStatus: value }, `JIFF status set to ${value}`)}
                />
              ))}
            </Row>
          </Row>
        </Card>
      )}
      <RecordSection
        title="National teams"
        addLabel="Add country"
        emptyMessage="Add the countries that this client can play for, or has played for."
        onAdd={() => navigation.navigate('EligibilityEditor', { clientId })}
      >
        {eligibilities.map(({ id, country, status, note }) => (
          <ListRow
            key={id}
            title={getCountryName(country)}
            subtitle={note ?? undefined}
            leading={<IconTile name="flag-outline" />}
            trailing={
              <Badge label={ELIGIBILITY_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
            }
            onPress={() =>
              navigation.navigate('EligibilityEditor', { clientId, eligibilityId: id })
            }
          />
        ))}
      </RecordSection>
      <PermitSection clientId={clientId} />
    </>
  );
}
