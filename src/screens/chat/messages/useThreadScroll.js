import { useRef, useState } from 'react';

const NEWEST_THRESHOLD = 120;
// A new message scrolls into view only while the user is at the newest one.
const ANCHOR_OPTIONS = { minIndexForVisible: 0, autoscrollToTopThreshold: NEWEST_THRESHOLD };

/** Controls the inverted list of `rows`, in which offset 0 is the newest message. It opens at the unread divider. */
export function useThreadScroll(rows) {
  const listRef = useRef(null);
  const isPositionedRef = useRef(false);
  const [isAtNewest, setIsAtNewest] = useState(true);
  const unreadIndex = rows.findIndex(({ isFirstUnread }) => isFirstUnread);

  function scrollToUnread() {
    if (!isPositionedRef.current && unreadIndex >= 0) {
      isPositionedRef.current = true;
      listRef.current.scrollToIndex({ index: unreadIndex, viewPosition: 1, animated: false });
    }
  }

  function scrollToNewest() {
    isPositionedRef.current = true;
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const scrollProps = {
    ref: listRef,
    maintainVisibleContentPosition: ANCHOR_OPTIONS,
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => setIsAtNewest(nativeEvent.contentOffset.y <= NEWEST_THRESHOLD),
    onScrollBeginDrag() {
      isPositionedRef.current = true;
    },
    // Rows are laid out in batches, so the attempt repeats until the divider's row has been measured.
    onContentSizeChange: scrollToUnread,
    onScrollToIndexFailed() {
      isPositionedRef.current = false;
    },
  };
  return { scrollProps, isAtNewest, scrollToNewest };
}
