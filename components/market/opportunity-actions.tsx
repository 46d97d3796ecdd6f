import { getPositionLabel, type Opportunity } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/primitives/action-sheet';
import { IconButton } from '@/components/primitives/button';
import { useOpportunityActions } from '@/hooks/market/use-opportunity-actions';
import { useDisclosure } from '@/hooks/use-disclosure';

interface OpportunityActionsProps {
  opportunity: Opportunity;
  onDeleted(): void;
}

/** The header buttons of Opportunity Detail, and their menu. */
export function OpportunityActions({
  opportunity,
  onDeleted,
}: OpportunityActionsProps): ReactElement {
  const navigation = useNavigation();
  const { setStatus, deleteOpportunity } = useOpportunityActions(opportunity);
  const menu = useDisclosure();

  return (
    <>
      <IconButton
        label="Edit opportunity"
        icon="create-outline"
        requiresConnection
        onPress={() => navigation.navigate('OpportunityEditor', { opportunityId: opportunity.id })}
      />
      <IconButton label="More actions" icon="ellipsis-horizontal" onPress={menu.handleOpen} />
      {menu.isOpen && (
        <ActionSheet
          title={getPositionLabel(opportunity.position)}
          onClose={menu.handleClose}
          actions={[
            opportunity.status === 'open' && {
              label: 'Close opportunity',
              description: 'Answers can still be logged',
              icon: 'lock-closed-outline',
              requiresConnection: true,
              onPress: () => setStatus('closed'),
            },
            {
              label: 'Delete opportunity',
              icon: 'trash-outline',
              tone: 'error',
              requiresConnection: true,
              onPress: () => deleteOpportunity(onDeleted),
            },
          ]}
        />
      )}
    </>
  );
}
