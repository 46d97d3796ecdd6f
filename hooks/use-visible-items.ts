import { useState } from 'react';

const PAGE_SIZE = 30;

interface VisibleItems<Item> {
  visibleItems: Item[];
  hiddenCount: number;
  isLastPageNext: boolean;
  showMore(): void;
}

/** Limits a list inside a scroll view, where rows are not virtualized, and extends it by pages. */
export function useVisibleItems<Item>(
  items: readonly Item[],
  initialCount = PAGE_SIZE,
): VisibleItems<Item> {
  const [limit, setLimit] = useState(initialCount);
  const hiddenCount = Math.max(0, items.length - limit);
  return {
    visibleItems: items.slice(0, limit),
    hiddenCount,
    isLastPageNext: hiddenCount <= PAGE_SIZE,
    showMore: () => setLimit(limit + PAGE_SIZE),
  };
}
