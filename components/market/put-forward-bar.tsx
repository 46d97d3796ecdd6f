import type { Opportunity } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { toClientPickerItem } from '@/components/clients/client-field';
import { BottomBar } from '@/components/layout/bottom-bar';
import { Button } from '@/components/primitives/button';
import { PickerSheet } from '@/components/primitives/picker-sheet';
import { Row } from '@/components/primitives/stack';
import { useOpportunityActions } from '@/hooks/market/use-opportunity-actions';
import { usePlayerChoices } from '@/hooks/market/use-player-choices';
import { useSubmittedPlayers } from '@/hooks/market/use-submissions';
import { useDisclosure } from '@/hooks/use-disclosure';

interface PutForwardPickerProps {
  opportunity: Opportunity;
  onClose(): void;
}

function PutForwardPicker({ opportunity, onClose }: PutForwardPickerProps): ReactElement {
  const choices = usePlayerChoices(opportunity.id);
  const submittedPlayers = useSubmittedPlayers(opportunity.id);
  const { putPlayerForward } = useOpportunityActions(opportunity);
  const submittedIds = new Set(submittedPlayers.map(({ submission }) => submission.clientId));
  const items = choices
    .map(toClientPickerItem)
    .map((item) =>
      submittedIds.has(item.value) ? { ...item, detail: 'Already put forward' } : item,
    );

  function handleSelect(clientId: string): void {
    const summary = choices.find(({ client }) => client.id === clientId);
    if (summary) void putPlayerForward(summary);
  }

  return (
    <PickerSheet
      title="Put a player forward"
      items={items}
      selectedValues={[]}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}

/** The two ways to offer players besides the suggestions: one at a time, or as a list. */
export function PutForwardBar({ opportunity }: { opportunity: Opportunity }): ReactElement {
  const navigation = useNavigation();
  const picker = useDisclosure();

  return (
    <BottomBar>
      <Row>
        <Button
          label="Put forward"
          aria-label="Put forward another player"

          variant="secondary"
          fill
          requiresConnection
          onPress={picker.handleOpen}
        />
        <Button
          label="Build a list"

          fill
          requiresConnection
          onPress={() => navigation.navigate('ListEditor', { opportunityId: opportunity.id })}
        />
      </Row>
      {picker.isOpen && <PutForwardPicker opportunity={opportunity} onClose={picker.handleClose} />}
    </BottomBar>
  );
}
