import type { ReactElement } from 'react';

import { ListDetail } from '@/components/lists/list-detail';
import type { StackScreenProps } from '@/navigation/param-lists';

export function ListDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ListDetail'>): ReactElement {
  const { listId } = route.params;
  return (
    <ListDetail
      key={listId}
      listId={listId}
      onBack={navigation.goBack}
      onDeleted={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
