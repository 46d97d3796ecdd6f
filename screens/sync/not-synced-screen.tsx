import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { ScrollBody } from '@/components/layout/scroll-body';
import { RejectedMutationCard } from '@/components/sync/rejected-mutation-card';
import { useNotSyncedScreen } from '@/hooks/sync/use-not-synced-screen';
import type { StackScreenProps } from '@/navigation/param-lists';

export function NotSyncedScreen({ navigation }: StackScreenProps<'NotSynced'>): ReactElement {
  const { mutations, actions } = useNotSyncedScreen();
  return (
    <Screen
      title="Not synced"
      subtitle="Edits that are kept only on this device"
      onBack={navigation.goBack}
    >
      <ScrollBody maxWidth="form" gap="md">
        {mutations.map((mutation) => (
          <RejectedMutationCard key={mutation.mutationId} mutation={mutation} {...actions} />
        ))}
        {mutations.length === 0 && (
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title="Nothing to review"
            message="No edit needs your attention."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
