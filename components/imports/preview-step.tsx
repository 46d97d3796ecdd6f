import type { ImportResult } from '@openside/domain';
import type { ReactElement } from 'react';

import { Banner } from '@/components/feedback/banner';
import { formatCount } from '@/utils/format';

import { ResultList } from './result-list';

export function PreviewStep({ result }: { result: ImportResult }): ReactElement {
  return (
    <ResultList result={result}>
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
