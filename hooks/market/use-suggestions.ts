import type { Opportunity, SuggestionGroups } from '@openside/domain';
import { useState } from 'react';

import { selectSuggestions } from '@/stores/selectors/market';

import { useReplica } from '../use-replica';

interface Suggestions extends SuggestionGroups {
  isJiffOnly: boolean;
  handleToggleJiffOnly(): void;
}

export function useSuggestions(opportunity: Opportunity): Suggestions {
  const [isJiffOnly, setIsJiffOnly] = useState(false);
  return {
    ...useReplica((replica) => selectSuggestions(replica, opportunity, isJiffOnly)),
    isJiffOnly,
    handleToggleJiffOnly: () => setIsJiffOnly(!isJiffOnly),
  };
}
