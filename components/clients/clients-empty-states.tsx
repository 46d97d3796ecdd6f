import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { Button } from '@/components/primitives/button';
import { useCurrentAgent } from '@/hooks/use-current-agent';

export function NoClientsState({ onAdd }: { onAdd(): void }): ReactElement {
  const navigation = useNavigation();
  const { isAdmin } = useCurrentAgent();
  return (
    <EmptyState
      icon="people-outline"
      title="No clients yet – add your first"
      message="The players, coaches and staff that the agency represents appear here."
    >
      <Button
        label="Add a client"
        icon="add"
        variant="secondary"
        requiresConnection
        onPress={onAdd}
      />
      {isAdmin && (
        <Button
          label="Import a spreadsheet"
          icon="cloud-upload-outline"
          variant="outline"
          requiresConnection
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </EmptyState>
  );
}

export function NoMatchesState({ onClear }: { onClear(): void }): ReactElement {
  return (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="No client fits this search and these filters."
    >
      <Button label="Clear search and filters" variant="outline" onPress={onClear} />
    </EmptyState>
  );
}
