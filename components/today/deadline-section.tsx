import type { Deadline } from '@openside/domain';
import type { ReactElement } from 'react';

import { DeadlineRow } from '@/components/contracts/deadline-row';
import { Button } from '@/components/primitives/button';
import { RowGroup } from '@/components/primitives/list-row';
import { Section } from '@/components/primitives/section';
import { useVisibleItems } from '@/hooks/use-visible-items';

const INITIAL_ROW_COUNT = 4;

interface DeadlineSectionProps {
  title: string;
  deadlines: Deadline[];
  /** Opens the complete list elsewhere; without it the section grows in place. */
  onSeeAll?(): void;
}

export function DeadlineSection({
  title,
  deadlines,
  onSeeAll,
}: DeadlineSectionProps): ReactElement | null {
  const { visibleItems, hiddenCount, isLastPageNext, showMore } = useVisibleItems(
    deadlines,
    INITIAL_ROW_COUNT,
  );
  if (deadlines.length === 0) return null;
  const moreLabel = onSeeAll || isLastPageNext ? 'See all' : 'See more';

  return (
    <Section title={title} count={deadlines.length}>
      <RowGroup>
        {visibleItems.map((deadline) => (
          <DeadlineRow key={deadline.sourceId} deadline={deadline} />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={moreLabel}
            aria-label={`${moreLabel}: ${title}`}
            variant="plain"
            compact
            onPress={onSeeAll ?? showMore}
          />
        )}
      </RowGroup>
    </Section>
  );
}
