import { useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

/** Pages sideways through `mediaList`, following `index`. `renderPage(media, index)` fills `width` × `height`. */
export function MediaPager({
  mediaList,
  index,
  width,
  height,
  isScrollEnabled = true,
  renderPage,
  onIndexChange,
}) {
  const listRef = useRef(null);
  const scrolledIndexRef = useRef(index);

  useEffect(() => {
    if (scrolledIndexRef.current !== index) {
      scrolledIndexRef.current = index;
      listRef.current.scrollToOffset({ offset: index * width, animated: false });
    }
  }, [index, width]);

  function handleScroll({ nativeEvent }) {
    const nextIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (nextIndex !== scrolledIndexRef.current && mediaList[nextIndex]) {
      scrolledIndexRef.current = nextIndex;
      onIndexChange(nextIndex);
    }
  }

  // The key restores the page after a rotation.
  return (
    <FlatList
      key={width}
      ref={listRef}
      data={mediaList}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={index}
      initialNumToRender={1}
      windowSize={3}
      scrollEventThrottle={32}
      getItemLayout={(_data, itemIndex) => ({ length: width, offset: width * itemIndex, index: itemIndex })}
      renderItem={({ item, index: itemIndex }) => (
        <View style={{ width, height }}>{renderPage(item, itemIndex)}</View>
      )}
      onScroll={handleScroll}
    />
  );
}
