import { type ContractSegment, ENDING_WINDOW_DAYS } from '@openside/domain';
import type { ReactElement } from 'react';

import { DeadlineRow } from '@/components/contracts/deadline-row';
import { MineChip } from '@/components/contracts/mine-chip';
import { EmptyState } from '@/components/feedback/empty-state';
import { ListBody, ListControls } from '@/components/layout/scroll-body';
import { TabScreen } from '@/components/layout/tab-screen';
import { RowGroup } from '@/components/primitives/list-row';
import { SegmentedControl } from '@/components/primitives/segmented-control';
import { useContractsScreen } from '@/hooks/contracts/use-contracts-screen';
import { toChoices } from '@/utils/choices';
import { formatCount } from '@/utils/format';

const SEGMENT_LABELS: Record<ContractSegment, string> = {
  all: 'All',
  ending: 'Ending',
  options: 'Options',
  exits: 'Exits',
  permits: 'Permits',
};

const EMPTY_STATES: Record<ContractSegment, { title: string; message: string }> = {
  all: { title: 'No active contracts', message: 'Add a contract on a client’s Contracts tab.' },
  ending: {
    title: 'No contracts ending',
    message: `None ends in the next ${ENDING_WINDOW_DAYS} days.`,
  },
  options: { title: 'No pending options', message: 'Options that await a decision appear here.' },
  exits: { title: 'No pending exits', message: 'Early exits that await a decision appear here.' },
  permits: {
    title: 'No permits',
    message: 'Add a visa or work permit on a client’s Eligibility tab.',
  },
};

export function ContractsScreen(): ReactElement {
  const { segments, segment, setSegment } = useContractsScreen();

  return (
    <TabScreen
      title="Contracts"
      subtitle={formatCount(segments.all.length, 'active contract')}
      actions={<MineChip />}
    >
      <ListControls>
        <SegmentedControl
          segments={toChoices(SEGMENT_LABELS).map((choice) => ({
            ...choice,
            count: segments[choice.value].length,
          }))}
          value={segment}
          onChange={setSegment}
        />
      </ListControls>
      <ListBody
        key={segment}
        data={segments[segment]}
        keyExtractor={({ sourceId }) => sourceId}
        renderItem={({ item }) => (
          <RowGroup>
            {/* The key stops a recycled row from showing its open sheet for another clause. */}
            <DeadlineRow key={item.sourceId} deadline={item} isDetailed />
          </RowGroup>
        )}
        ListEmptyComponent={<EmptyState icon="document-text-outline" {...EMPTY_STATES[segment]} />}
      />
    </TabScreen>
  );
}
