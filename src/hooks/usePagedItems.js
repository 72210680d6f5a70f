import { useState } from 'react';

const PAGE_SIZE = 20;

/** Limits `items` inside a scroll view, which cannot recycle rows. `showNextPage` is null once all show. */
export function usePagedItems(items) {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return {
    visibleItems: items.slice(0, visibleCount),
    showNextPage: items.length > visibleCount ? () => setVisibleCount(visibleCount + PAGE_SIZE) : null,
  };
}
