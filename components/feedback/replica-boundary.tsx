import type { ReactNode } from 'react';

import { ScrollBody } from '@/components/layout/scroll-body';
import { useRefresh, useReplicaStatus } from '@/hooks/sync/use-sync-status';

import { ErrorState } from './empty-state';
import { ListSkeleton } from './skeleton';

/** Shows `children` once the device has the agency's records. */
export function ReplicaBoundary({ children }: { children: ReactNode }): ReactNode {
  const status = useReplicaStatus();
  const { handleRefresh } = useRefresh();

  if (status === 'loaded') return children;
  return (
    <ScrollBody>
      {status === 'loading' ? (
        <ListSkeleton />
      ) : (
        <ErrorState
          title="The records could not be loaded"
          message="This device needs a connection once, to fetch the agency’s records."
          onRetry={handleRefresh}
        />
      )}
    </ScrollBody>
  );
}
