import type { ReactElement } from 'react';

import { type IconName, IconTile } from '@/components/primitives/icon';
import { ListRow, type ListRowProps } from '@/components/primitives/list-row';

interface SettingsRowProps extends Omit<ListRowProps, 'leading' | 'titleColor'> {
  icon: IconName;
  isDestructive?: boolean;
}

export function SettingsRow({ icon, isDestructive, ...props }: SettingsRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile name={icon} tone={isDestructive ? 'error' : 'neutral'} />}
      titleColor={isDestructive ? 'statusError' : undefined}
      {...props}
    />
  );
}
