import type { ReactElement } from 'react';

import { Button } from '@/components/primitives/button';
import { RowGroup } from '@/components/primitives/list-row';
import { useVisibleItems } from '@/hooks/use-visible-items';

interface PagedRowGroupProps<Item> {
  /** A first row that is not one of `items`. */
  header?: ReactElement;
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
}

/** A row group inside a scroll view that shows its rows a page at a time. */
export function PagedRowGroup<Item>({
  header,
  items,
  renderRow,
}: PagedRowGroupProps<Item>): ReactElement {
  const { visibleItems, hiddenCount, showMore } = useVisibleItems(items);
  return (
    <RowGroup>
      {header}
      {visibleItems.map(renderRow)}
      {hiddenCount > 0 && <Button label="Show more" variant="plain" compact onPress={showMore} />}
    </RowGroup>
  );
}
