import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { Button } from '@/components/primitives/button';
import { Column } from '@/components/primitives/stack';
import { useClientContracts } from '@/hooks/clients/use-client-records';

import { ContractCard } from './contract-card';

export function ContractsPanel({ clientId }: { clientId: string }): ReactElement {
  const navigation = useNavigation();
  const summaries = useClientContracts(clientId);
  const addButton = (
    <Button
      label="Add contract"
      icon="add"
      variant="secondary"
      requiresConnection
      onPress={() => navigation.navigate('ContractEditor', { clientId })}
    />
  );

  if (summaries.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title="No contracts yet"
        message="Add one to be reminded of its end, options and early exits."
      >
        {addButton}
      </EmptyState>
    );
  }
  return (
    <Column gap="md">
      {summaries.map((summary) => (
        <ContractCard key={summary.contract.id} summary={summary} />
      ))}
      {addButton}
    </Column>
  );
}
