import {
  formatDate,
  getClientName,
  getCountryName,
  getPositionLabel,
  type ImportPreviewRow,
} from '@openside/domain';
import type { ReactElement } from 'react';

import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { DetailGrid } from '@/components/primitives/detail-grid';
import { type IconName, IconTile } from '@/components/primitives/icon';
import { ListRow, RowGroup } from '@/components/primitives/list-row';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { CLIENT_TYPE_LABELS, JIFF_STATUS_LABELS } from '@/constants/labels/clients';
import type { Tone } from '@/constants/theme';
import { joinDetails } from '@/utils/format';

/** Shows every value of `row` that will be saved. */
export function ClientPreviewCard({ row }: { row: ImportPreviewRow }): ReactElement {
  return (
    <Card gap="sm">
      <Row justify="space-between">
        <Text variant="rowTitle" numberOfLines={2}>
          {getClientName(row)}
        </Text>
        <Badge label={`Row ${row.rowNumber}`} />
      </Row>
      <DetailGrid
        details={{
          'Last name': row.lastName,
          Type: row.type !== 'player' && CLIENT_TYPE_LABELS[row.type],
          'Date of birth': row.birthDate && formatDate(row.birthDate),
          Positions: row.positions.map(getPositionLabel).join(', '),
          Club: row.clubName,
          Nationality: row.nationality.map(getCountryName).join(', '),
          JIFF: row.jiffStatus !== 'unknown' && JIFF_STATUS_LABELS[row.jiffStatus],
          'Contract start': row.contract && formatDate(row.contract.startDate),
          'Contract end': row.contract && formatDate(row.contract.guaranteedEndDate),
          'Mandate end': row.mandateEndDate && formatDate(row.mandateEndDate),
          'Height and weight': joinDetails(
            row.heightCm !== null && `${row.heightCm} cm`,
            row.weightKg !== null && `${row.weightKg} kg`,
          ),
          Phone: row.phone,
          'E-mail': row.email,
          Archived: row.archived && 'Yes',
        }}
      />
    </Card>
  );
}

export interface Notice {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  message?: string;
}

export function NoticeCard({ icon, tone, message, ...props }: Notice): ReactElement {
  return (
    <RowGroup>
      <ListRow leading={<IconTile name={icon} tone={tone} />} {...props}>
        {message ? <Text variant="subtitle">{message}</Text> : null}
      </ListRow>
    </RowGroup>
  );
}
