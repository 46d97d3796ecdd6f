import { type ClientSummary, createPositionMatcher } from '@openside/domain';
import { useMemo } from 'react';

import { useClientSummaries } from '../clients/use-client-summaries';
import { useRecord } from '../use-replica';

/** Returns the clients who can be offered, those of the opportunity's position first. */
export function usePlayerChoices(opportunityId: string | null | undefined): ClientSummary[] {
  const summaries = useClientSummaries();
  const position = useRecord('opportunities', opportunityId)?.position;

  return useMemo(() => {
    const matchesPosition = createPositionMatcher(position ? [position] : []);
    const activeSummaries = summaries.filter(({ client }) => !client.archived);
    return [
      ...activeSummaries.filter(({ client }) => matchesPosition(client.positions)),
      ...activeSummaries.filter(({ client }) => !matchesPosition(client.positions)),
    ];
  }, [summaries, position]);
}
