import type { ReactElement, ReactNode } from 'react';

import type { Tone } from '@/constants/theme';
import type { PressOptions } from '@/hooks/use-press-handler';

import { Icon, type IconName, IconTile } from './icon';
import { ListRow, RowGroup } from './list-row';
import { Sheet } from './sheet';

export interface SheetAction extends PressOptions {
  label: string;
  description?: string;
  icon: IconName;
  tone?: Tone;
  isSelected?: boolean;
}

interface ActionSheetProps {
  title: string;
  /** Falsy entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false | undefined)[];
  onClose(): void;
  children?: ReactNode;
}

/** A sheet of actions. Choosing one closes it. */
export function ActionSheet({ title, actions, onClose, children }: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <RowGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                aria-label={action.label}
                aria-selected={action.isSelected}
                title={action.label}
                subtitle={action.description}
                leading={<IconTile name={action.icon} tone={action.tone} />}
                trailing={action.isSelected && <Icon name="checkmark" />}
                hasChevron={false}
                requiresConnection={action.requiresConnection}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </RowGroup>
    </Sheet>
  );
}
