import type { ReactElement } from 'react';

import { ClientCard } from '@/components/clients/client-card';
import { ClientDetail } from '@/components/clients/client-detail';
import { ClientSearchControls } from '@/components/clients/client-search-controls';
import { ClientSelectionBar } from '@/components/clients/client-selection-bar';
import { NoClientsState, NoMatchesState } from '@/components/clients/clients-empty-states';
import { EmptyState } from '@/components/feedback/empty-state';
import { ListBody } from '@/components/layout/scroll-body';
import { SplitView } from '@/components/layout/split-view';
import { TabScreen } from '@/components/layout/tab-screen';
import { Button, IconButton } from '@/components/primitives/button';
import { useClientsScreen } from '@/hooks/clients/use-clients-screen';
import { formatCount, formatNumber } from '@/utils/format';

function getSubtitle(visibleCount: number, activeCount: number, isArchived: boolean): string {
  if (isArchived) return formatCount(visibleCount, 'archived client');
  const total = formatCount(activeCount, 'client');
  return visibleCount === activeCount ? total : `${formatNumber(visibleCount)} of ${total}`;
}

export function ClientsScreen(): ReactElement {
  const screen = useClientsScreen();
  const { search, detail, visibleClients, hasClients, checkedIds } = screen;

  const list = (
    <TabScreen
      title="Clients"
      subtitle={getSubtitle(
        visibleClients.length,
        screen.activeClientCount,
        search.filter.isArchived,
      )}
      actions={
        <>
          {screen.canSelect && (
            <Button
              label={checkedIds ? 'Cancel' : 'Select'}
              variant="secondary"
              compact
              onPress={screen.handleToggleSelectionMode}
            />
          )}
          {!checkedIds && (
            <IconButton
              label="New client"
              icon="add"
              variant="primary"
              requiresConnection
              onPress={screen.handleAddClient}
            />
          )}
        </>
      }
    >
      <ListBody
        data={visibleClients}
        keyExtractor={({ client }) => client.id}
        renderItem={({ item }) => (
          <ClientCard
            summary={item}
            isOpen={item.client.id === detail.selectedId}
            isChecked={checkedIds?.includes(item.client.id)}
            onPress={screen.handlePressClient}
          />
        )}
        ListHeaderComponent={hasClients ? <ClientSearchControls {...search} /> : null}
        ListEmptyComponent={
          hasClients ? (
            <NoMatchesState onClear={screen.handleClearSearch} />
          ) : (
            <NoClientsState onAdd={screen.handleAddClient} />
          )
        }
      />
      {checkedIds && (
        <ClientSelectionBar clientIds={checkedIds} onAdded={screen.handleToggleSelectionMode} />
      )}
    </TabScreen>
  );

  return (
    <SplitView
      list={list}
      selectedId={detail.selectedId}
      renderDetail={(clientId) => <ClientDetail clientId={clientId} onBack={detail.handleBack} />}
      emptyDetail={
        <EmptyState
          icon="person-outline"
          title="No client selected"
          message="Choose a client to see the full record."
        />
      }
    />
  );
}
