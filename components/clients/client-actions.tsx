import { type Client, getClientName } from '@openside/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AddToListSheet } from '@/components/lists/add-to-list-sheet';
import { ActionSheet } from '@/components/primitives/action-sheet';
import { IconButton } from '@/components/primitives/button';
import { useClientActions } from '@/hooks/clients/use-client-actions';
import { useDisclosure } from '@/hooks/use-disclosure';

import { AgentPicker } from './owner-field';

/** The header buttons of Client Detail, and the sheets that they open. */
export function ClientActions({ client }: { client: Client }): ReactElement {
  const navigation = useNavigation();
  const { updateClient, handleArchive } = useClientActions(client);
  const menu = useDisclosure();
  const ownerPicker = useDisclosure();
  const listSheet = useDisclosure();
  const clientId = client.id;

  return (
    <>
      <IconButton
        label="Edit client"
        icon="create-outline"
        requiresConnection
        onPress={() => navigation.navigate('ClientEditor', { clientId })}
      />
      {!client.archived && (
        <IconButton label="More actions" icon="ellipsis-horizontal" onPress={menu.handleOpen} />
      )}
      {menu.isOpen && (
        <ActionSheet
          title={getClientName(client)}
          onClose={menu.handleClose}
          actions={[
            {
              label: 'Add a to-do',
              icon: 'checkbox-outline',
              onPress: () => navigation.navigate('TodoEditor', { clientId }),
            },
            {
              label: 'Add to list',
              icon: 'list-outline',
              requiresConnection: true,
              onPress: listSheet.handleOpen,
            },
            {
              label: 'Change owner',
              icon: 'swap-horizontal-outline',
              requiresConnection: true,
              onPress: ownerPicker.handleOpen,
            },
            {
              label: 'Delete client',
              description: 'Moves the record to the archive',
              icon: 'archive-outline',
              tone: 'error',
              requiresConnection: true,
              onPress: handleArchive,
            },
          ]}
        />
      )}
      {ownerPicker.isOpen && (
        <AgentPicker
          title="Choose the owner"
          selectedValues={[client.ownerAgentId]}
          onSelect={(ownerAgentId) => updateClient({ ownerAgentId }, 'Owner changed')}
          onClose={ownerPicker.handleClose}
        />
      )}
      {listSheet.isOpen && (
        <AddToListSheet clientIds={[clientId]} onClose={listSheet.handleClose} />
      )}
    </>
  );
}
