import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { SPACING } from '../../../theme/tokens';
import { BoardColumn } from './BoardColumn';
import { ColumnTabs } from './ColumnTabs';
import { DraggedCard } from './DraggedCard';
import { measureList, STATUSES } from './dragGeometry';
import { TaskMenu } from './TaskMenu';
import { DragContext, useBoardDrag } from './useBoardDrag';

/** The columns of `board`: one at a time under its tab on a phone, and all three on a tablet. */
export function Board({ board, selectedStatus, onStatusChange }) {
  const isTablet = useIsTablet();
  const [menuTaskId, setMenuTaskId] = useState(null);
  const listsRef = useRef({});
  const listsLayoutRef = useRef(null);
  const visibleStatuses = isTablet ? STATUSES : [selectedStatus];

  function measureBoard({ columns }) {
    const { y: listTop, width, height } = listsLayoutRef.current;
    const lists = visibleStatuses.map((status) =>
      measureList({ list: listsRef.current[status], status, taskCount: columns[status].length, listTop }),
    );
    return { width, height: listTop + height, listTop, lists };
  }

  function scrollList(status, distance) {
    const list = listsRef.current[status];
    list?.scrollToOffset({
      offset: Math.max(0, list.getAbsoluteLastScrollOffset() + distance),
      animated: false,
    });
  }

  function handleListsLayout({ nativeEvent }) {
    listsLayoutRef.current = nativeEvent.layout;
  }

  const { gesture, dragContext, handleScroll } = useBoardDrag({ board, measureBoard, scrollList });
  const { drag } = dragContext;

  return (
    <DragContext value={dragContext}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.board}>
          <ColumnTabs columns={board.columns} value={selectedStatus} onChange={onStatusChange} />
          <View testID="task-lists" onLayout={handleListsLayout} style={styles.lists}>
            {visibleStatuses.map((status) => (
              <BoardColumn
                key={status}
                ref={(list) => {
                  listsRef.current[status] = list;
                }}
                status={status}
                board={drag?.board ?? board}
                scrollEnabled={!drag}
                onScroll={handleScroll}
                onOpenMenu={setMenuTaskId}
              />
            ))}
          </View>
          {drag && <DraggedCard />}
        </View>
      </GestureDetector>
      <TaskMenu taskId={menuTaskId} columns={board.columns} onClose={() => setMenuTaskId(null)} />
    </DragContext>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1 },
  lists: { flex: 1, flexDirection: 'row', paddingHorizontal: SPACING.sm },
});
