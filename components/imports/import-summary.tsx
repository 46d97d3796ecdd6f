import type { ImportResult } from '@openside/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { BottomBar } from '@/components/layout/bottom-bar';
import { Button } from '@/components/primitives/button';
import { formatCount } from '@/utils/format';

import { ResultList } from './result-list';

interface ImportSummaryProps {
  result: ImportResult;
  onOpenClubs(): void;
  onOpenClients(): void;
}

export function ImportSummary({
  result,
  onOpenClubs,
  onOpenClients,
}: ImportSummaryProps): ReactElement {
  const { createdCount, contractCount, newClubs } = result;
  return (
    <>
      <ResultList result={result}>
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          title={`${formatCount(createdCount, 'client')} imported`}
          message={
            contractCount > 0 ? `With ${formatCount(contractCount, 'contract')}.` : undefined
          }
        />
        {newClubs.length > 0 && (
          <Banner
            tone="info"
            icon="trophy-outline"
            title="New clubs have no competition yet"
            message="Market needs it to suggest their players."
            action={{ label: 'Open clubs', onPress: onOpenClubs }}
          />
        )}
      </ResultList>
      <BottomBar>
        <Button label="View clients" onPress={onOpenClients} />
      </BottomBar>
    </>
  );
}
