import type { ReactElement } from 'react';

import { ClientDetail } from '@/components/clients/client-detail';
import type { StackScreenProps } from '@/navigation/param-lists';

export function ClientDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ClientDetail'>): ReactElement {
  const { clientId, tab } = route.params;
  return (
    <ClientDetail
      key={`${clientId}/${tab}`}
      clientId={clientId}
      initialTab={tab}
      onBack={navigation.goBack}
    />
  );
}
