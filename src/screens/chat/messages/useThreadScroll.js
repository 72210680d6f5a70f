import { useEffect, useRef, useState } from 'react';

const NEWEST_THRESHOLD = 120;
const LAYOUT_DELAY_MS = 50;
// A new message scrolls into view only while the user is at the newest one.
const ANCHOR_OPTIONS = { minIndexForVisible: 0, autoscrollToTopThreshold: NEWEST_THRESHOLD };

/** Controls the inverted list of `rows`, in which offset 0 is the newest message. It opens at the unread divider. */
export function useThreadScroll(rows) {
  const listRef = useRef(null);
  const isPositionedRef = useRef(false);
  const [isAtNewest, setIsAtNewest] = useState(true);
  const [contentHeight, setContentHeight] = useState(0);
  const unreadIndex = rows.findIndex(({ isFirstUnread }) => isFirstUnread);

  // Rows are laid out in batches, so this repeats after each batch until the divider's row has been measured.
  useEffect(() => {
    const timer = setTimeout(() => {
      if (!isPositionedRef.current && unreadIndex >= 0 && contentHeight > 0) {
        isPositionedRef.current = true;
        listRef.current.scrollToIndex({ index: unreadIndex, viewPosition: 1, animated: false });
      }
    }, LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [unreadIndex, contentHeight]);

  function scrollToNewest() {
    isPositionedRef.current = true;
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const scrollProps = {
    ref: listRef,
    maintainVisibleContentPosition: ANCHOR_OPTIONS,
    onScroll: ({ nativeEvent }) => setIsAtNewest(nativeEvent.contentOffset.y <= NEWEST_THRESHOLD),
    onContentSizeChange: (_width, height) => setContentHeight(height),
    onScrollBeginDrag() {
      isPositionedRef.current = true;
    },
    onScrollToIndexFailed({ index, averageItemLength }) {
      isPositionedRef.current = false;
      listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
  };
  return { scrollProps, isAtNewest, scrollToNewest };
}
