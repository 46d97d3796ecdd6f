import type { ImportResult } from '@openside/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { formatCount } from '@/utils/format';

import { ResultList } from './result-list';

interface PreviewStepProps {
  result: ImportResult;
  onSwapNames(): void;
}

export function PreviewStep({ result, onSwapNames }: PreviewStepProps): ReactElement {
  const { ambiguousName } = result;
  return (
    <ResultList result={result}>
      {ambiguousName && (
        <Banner
          tone="info"
          icon="swap-horizontal-outline"
          title={`Last name read as “${ambiguousName.lastName}”`}
          message={`If that is wrong for “${ambiguousName.fullName}”, swap all names written this way.`}
          action={{ label: 'Swap names', requiresConnection: true, onPress: onSwapNames }}
        />
      )}
      {result.rowErrorCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          title={`${formatCount(result.rowErrorCount, 'problem')} to check`}
          message="Correct the file first, or import now and complete those clients by hand."
        />
      )}
    </ResultList>
  );
}
