import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { Button } from '@/components/primitives/button';

export function NoListsState({ onAdd }: { onAdd(): void }): ReactElement {
  return (
    <EmptyState
      icon="list-outline"
      title="No lists yet"
      message="Choose players for a club, share them as one link, and see when the club opens it."
    >
      <Button
        label="Create a list"
        icon="add"
        variant="secondary"
        requiresConnection
        onPress={onAdd}
      />
    </EmptyState>
  );
}

export function NoListMatchesState({ onClear }: { onClear(): void }): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="No list fits this search and this status."
    >
      <Button label="Clear search and filters" variant="outline" onPress={onClear} />
    </EmptyState>
  );
}
