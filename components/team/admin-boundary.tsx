import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/empty-state';
import { ReplicaBoundary } from '@/components/feedback/replica-boundary';
import { useCurrentAgent } from '@/hooks/use-current-agent';

/** Replaces `children` when a sync removes the admin flag while an admin screen is open. */
export function AdminBoundary({ children }: { children: ReactNode }): ReactElement {
  if (useCurrentAgent().isAdmin) return <ReplicaBoundary>{children}</ReplicaBoundary>;
  return (
    <EmptyState
      icon="shield-outline"
      title="For admins only"
      message="Ask an admin to change the team, clubs or competitions."
    />
  );
}
