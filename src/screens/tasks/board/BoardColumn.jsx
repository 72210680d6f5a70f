import { useCallback } from 'react';
import { Column, EmptyState, ScreenList, SectionHeader } from '../../../components/ui';
import { SPACING } from '../../../theme/tokens';
import { BoardRow } from './BoardRow';
import { TaskCard } from './TaskCard';

const NEXT_UP_HEADER = { id: 'nextUpHeader' };
const LIST_PADDING = { paddingHorizontal: SPACING.sm };

const EMPTY_STATES = {
  todo: { icon: 'check-all', title: 'Nothing left to do', message: 'Everything here is started or done.' },
  inProgress: {
    icon: 'progress-clock',
    title: 'Nothing in progress',
    message: 'Hold a card and drag it here when you start on it.',
  },
  done: { icon: 'check', title: 'Nothing done yet', message: 'Tick a task and it moves here.' },
};

const getItemType = (item) => (item === NEXT_UP_HEADER ? 'header' : 'task');

function listItems({ columns, nextUpTasks }, status) {
  const hasNextUp = status === 'todo' && nextUpTasks.length > 0;
  return hasNextUp ? [...columns.todo, NEXT_UP_HEADER, ...nextUpTasks] : columns[status];
}

/** The list of one `status`. Other props go to the list. */
export function BoardColumn({ status, board, onOpenMenu, ...listProps }) {
  const renderItem = useCallback(
    ({ item }) => (
      <BoardRow status={status} item={item}>
        {item === NEXT_UP_HEADER ? (
          <SectionHeader title="Next up" />
        ) : (
          <TaskCard task={item} onOpenMenu={onOpenMenu} />
        )}
      </BoardRow>
    ),
    [status, onOpenMenu],
  );
  return (
    <Column isFlexible>
      <ScreenList
        data={listItems(board, status)}
        renderItem={renderItem}
        getItemType={getItemType}
        ItemSeparatorComponent={null}
        ListEmptyComponent={<EmptyState isInline {...EMPTY_STATES[status]} />}
        contentContainerStyle={LIST_PADDING}
        {...listProps}
      />
    </Column>
  );
}
