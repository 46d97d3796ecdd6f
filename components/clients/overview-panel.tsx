import { type ClientSummary, formatDate, getCountryName, getPositionLabel } from '@openside/domain';
import type { ReactElement } from 'react';

import { DeadlineRow } from '@/components/contracts/deadline-row';
import { ClientOffers } from '@/components/market/client-offers';
import { Card } from '@/components/primitives/card';
import { DetailGrid } from '@/components/primitives/detail-grid';
import { RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { Column } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { CLIENT_TYPE_LABELS } from '@/constants/labels/clients';
import { useNextDeadline } from '@/hooks/clients/use-client-records';
import { useRecord } from '@/hooks/use-replica';
import type { ClientTab } from '@/navigation/param-lists';
import { getClubLabel } from '@/utils/client-labels';
import { joinDetails } from '@/utils/format';

import { ContactActions } from './contact-actions';

const NOT_SET = 'Not set';

interface OverviewPanelProps {
  summary: ClientSummary;
  onSelectTab(tab: ClientTab): void;
}

export function OverviewPanel({ summary, onSelectTab }: OverviewPanelProps): ReactElement {
  const { client, club, contractEnd } = summary;
  const nextDeadline = useNextDeadline(client.id);
  const owner = useRecord('agents', client.ownerAgentId);
  const competition = useRecord('competitions', club?.competitionId);
  const contactLine = [client.phone, client.email].filter(Boolean).join('\n');

  return (
    <>
      <ContactActions phone={client.phone} email={client.email} />
      {nextDeadline && (
        <Section title="Next deadline">
          <RowGroup>
            <DeadlineRow
              key={nextDeadline.sourceId}
              deadline={nextDeadline}
              onSelectTab={onSelectTab}
            />
          </RowGroup>
        </Section>
      )}
      <Section title="Profile">
        <Card>
          <DetailGrid
            details={{
              Type: CLIENT_TYPE_LABELS[client.type],
              [client.type === 'player' ? 'Position' : 'Role']:
                client.positions.map(getPositionLabel).join(', ') || NOT_SET,
              'Date of birth': client.birthDate ? formatDate(client.birthDate) : NOT_SET,
              Nationality: client.nationality.map(getCountryName).join(', ') || NOT_SET,
              'Current club': getClubLabel(summary),
              Competition:
                competition && joinDetails(competition.name, `Level ${competition.level}`),
              'Contract end': contractEnd && formatDate(contractEnd),
              'Height and weight': joinDetails(
                client.heightCm !== null && `${client.heightCm} cm`,
                client.weightKg !== null && `${client.weightKg} kg`,
              ),
              'Owner agent': owner?.name,
              'Mandate end': client.mandateEndDate ? formatDate(client.mandateEndDate) : NOT_SET,
            }}
          />
          {contactLine !== '' && (
            <Column>
              <Text variant="caption" color="textSecondary">
                Contact
              </Text>
              <Text selectable>{contactLine}</Text>
            </Column>
          )}
        </Card>
      </Section>
      <ClientOffers clientId={client.id} />
    </>
  );
}
