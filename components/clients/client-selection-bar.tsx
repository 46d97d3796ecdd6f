import type { ReactElement } from 'react';

import { BottomBar } from '@/components/layout/bottom-bar';
import { AddToListSheet } from '@/components/lists/add-to-list-sheet';
import { Button } from '@/components/primitives/button';
import { Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { useDisclosure } from '@/hooks/use-disclosure';

interface ClientSelectionBarProps {
  clientIds: string[];
  onAdded(): void;
}

export function ClientSelectionBar({ clientIds, onAdded }: ClientSelectionBarProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <BottomBar isAboveTabBar>
      <Row justify="space-between">
        <Text variant="rowTitle" aria-live="polite">
          {clientIds.length} selected
        </Text>
        <Button
          label="Add to list"
          icon="list-outline"
          disabled={clientIds.length === 0}
          requiresConnection
          onPress={sheet.handleOpen}
        />
      </Row>
      {sheet.isOpen && (
        <AddToListSheet clientIds={clientIds} onAdded={onAdded} onClose={sheet.handleClose} />
      )}
    </BottomBar>
  );
}
