import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { ListBody, ListControls } from '@/components/layout/scroll-body';
import { SplitView } from '@/components/layout/split-view';
import { TabScreen } from '@/components/layout/tab-screen';
import { ListCard } from '@/components/lists/list-card';
import { ListDetail } from '@/components/lists/list-detail';
import { NoListMatchesState, NoListsState } from '@/components/lists/lists-empty-states';
import { IconButton } from '@/components/primitives/button';
import { SegmentedControl } from '@/components/primitives/segmented-control';
import { SearchInput } from '@/components/primitives/text-input';
import { LIST_STATUS_LABELS } from '@/constants/labels/lists';
import { useListsScreen } from '@/hooks/lists/use-lists-screen';
import { toChoices } from '@/utils/choices';
import { formatCount } from '@/utils/format';

const STATUS_SEGMENTS = toChoices({ all: 'All', ...LIST_STATUS_LABELS });

export function ListsScreen(): ReactElement {
  const screen = useListsScreen();
  const { detail, listCount } = screen;

  const list = (
    <TabScreen
      title="Lists"
      subtitle={formatCount(listCount, 'list')}
      actions={
        <IconButton
          label="New list"
          icon="add"
          variant="primary"
          requiresConnection
          onPress={screen.handleAddList}
        />
      }
    >
      {listCount > 0 && (
        <ListControls>
          <SearchInput
            label="Search by list or club"
            value={screen.query}
            onChangeText={screen.setQuery}
          />
          <SegmentedControl
            segments={STATUS_SEGMENTS}
            value={screen.status}
            onChange={screen.setStatus}
          />
        </ListControls>
      )}
      <ListBody
        key={screen.status}
        data={screen.visibleLists}
        keyExtractor={(summary) => summary.list.id}
        renderItem={({ item }) => (
          <ListCard
            summary={item}
            isSelected={item.list.id === detail.selectedId}
            onPress={detail.handleOpen}
          />
        )}
        ListEmptyComponent={
          listCount > 0 ? (
            <NoListMatchesState onClear={screen.handleClearFilters} />
          ) : (
            <NoListsState onAdd={screen.handleAddList} />
          )
        }
      />
    </TabScreen>
  );

  return (
    <SplitView
      list={list}
      selectedId={detail.selectedId}
      renderDetail={(listId) => (
        <ListDetail listId={listId} onBack={detail.handleBack} onDeleted={detail.handleClose} />
      )}
      emptyDetail={
        <EmptyState
          icon="list-outline"
          title="No list selected"
          message="Choose a list to order its players and share it with the club."
        />
      }
    />
  );
}
