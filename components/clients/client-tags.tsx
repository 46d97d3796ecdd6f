import { type Client, getPositionLabel } from '@openside/domain';
import type { ReactElement } from 'react';

import { type BadgeProps, TagList } from '@/components/primitives/badge';
import { CLIENT_TYPE_LABELS } from '@/constants/labels/clients';

export function ClientTags({ client }: { client: Client }): ReactElement {
  const tags: BadgeProps[] = [];
  if (client.archived) tags.push({ label: 'Archived', tone: 'warning' });
  if (client.type !== 'player') tags.push({ label: CLIENT_TYPE_LABELS[client.type], tone: 'info' });
  if (client.jiffStatus === 'yes') tags.push({ label: 'JIFF', tone: 'success' });
  tags.push(...client.positions.map((position) => ({ label: getPositionLabel(position) })));
  return <TagList tags={tags} />;
}
