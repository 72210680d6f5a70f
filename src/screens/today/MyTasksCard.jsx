import { useSelector } from 'react-redux';
import { TaskRow } from '../../components/tasks/TaskRow';
import { CardHeader, CardList, IconTile, ListRow } from '../../components/ui';
import { UNASSIGNED } from '../../domain/tasks/filters';
import { isOwner, isStaff } from '../../domain/team/roles';
import { formatCount } from '../../domain/text/format';
import { selectMembership } from '../../store/session/selectors';
import { selectMyTasks, selectUnassignedTaskCount } from '../../store/tasks/selectors';
import { useOpenTaskBoard } from './useOpenTaskBoard';

const MAX_ROW_COUNT = 8;

export function MyTasksCard({ today }) {
  const openTaskBoard = useOpenTaskBoard();
  const membership = useSelector(selectMembership);
  const tasks = useSelector((state) => selectMyTasks(state, today));
  // The owner has this count in the team's card.
  const unassignedCount = useSelector((state) =>
    isStaff(membership) && !isOwner(membership) ? selectUnassignedTaskCount(state, today) : 0,
  );
  // A limited member's board holds only their own tasks, and has no assignee filter.
  const openMyTasks = () => openTaskBoard({ assigneeId: isStaff(membership) ? membership.userId : null });

  return (
    <CardList>
      <CardHeader
        title="My tasks"
        actionTitle="See all"
        actionLabel="See all tasks"
        onAction={tasks.length > 0 ? openMyTasks : openTaskBoard}
      />
      {tasks.slice(0, MAX_ROW_COUNT).map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {tasks.length > MAX_ROW_COUNT && (
        <ListRow title={`${tasks.length - MAX_ROW_COUNT} more`} titleColor="primary" onPress={openMyTasks} />
      )}
      {tasks.length === 0 && (
        <ListRow
          title="Nothing is assigned to you today"
          titleVariant="body"
          titleColor="textMuted"
          leading={<IconTile icon="check-all" />}
        />
      )}
      {unassignedCount > 0 && (
        <ListRow
          title={`${formatCount(unassignedCount, 'task')} for anyone to pick up`}
          titleColor="primary"
          onPress={() => openTaskBoard({ assigneeId: UNASSIGNED })}
        />
      )}
    </CardList>
  );
}
