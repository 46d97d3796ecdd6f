import type { ReactElement } from 'react';

import { Chip } from '@/components/primitives/chip';
import { useDeadlineScope } from '@/hooks/contracts/use-deadline-scope';

export function MineChip(): ReactElement {
  const { ownerAgentId, handleToggle } = useDeadlineScope();
  return (
    <Chip
      label="Mine"
      icon="person-outline"
      accessibilityHint="Shows only the deadlines of your own clients"
      isSelected={ownerAgentId !== null}
      onPress={handleToggle}
    />
  );
}
