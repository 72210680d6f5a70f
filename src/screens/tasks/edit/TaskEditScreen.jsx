import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { buildCollectionQuery } from '../../../domain/records/queries';
import { canEditTask } from '../../../domain/tasks/permissions';
import { isStaff } from '../../../domain/team/roles';
import { useFetchedRecords } from '../../../hooks/useFetchedRecords';
import { selectRecordOrTombstone } from '../../../store/records/selectors';
import { selectMembership } from '../../../store/session/selectors';
import { selectTask } from '../../../store/tasks/selectors';
import { TaskDetail } from './TaskDetail';
import { TaskForm } from './TaskForm';

/** A push can open a task that has not synced yet, so it is missing only once the server has said so. */
function MissingTaskScreen({ taskId, membership }) {
  const isDeleted = useSelector((state) => Boolean(selectRecordOrTombstone(state, 'tasks', taskId)));
  const query = useMemo(() => {
    const filter = isStaff(membership) ? ['id', '==', taskId] : ['assigneeId', '==', membership.userId];
    return buildCollectionQuery({ stableId: membership.stableId, collection: 'tasks', filter });
  }, [membership, taskId]);
  const { status } = useFetchedRecords('tasks', isDeleted ? null : query);

  return <MissingRecordScreen recordName="task" isLoading={status !== 'loaded'} />;
}

/** The form for a new task or one that the user may edit, and a read-only view of any other. */
export function TaskEditScreen({ route }) {
  const { taskId, initialFields } = route.params ?? {};
  const task = useSelector((state) => selectTask(state, taskId));
  const membership = useSelector(selectMembership);
  const isEditable = !taskId || (Boolean(task) && canEditTask(task, membership));

  // An open form stays open if its task is reassigned or deleted, so that what was typed is kept.
  const [isFormOpen, setIsFormOpen] = useState(isEditable);
  if (isEditable && !isFormOpen) {
    setIsFormOpen(true);
  }

  if (isFormOpen) {
    return <TaskForm task={task} initialFields={initialFields} />;
  }
  return task ? <TaskDetail task={task} /> : <MissingTaskScreen taskId={taskId} membership={membership} />;
}
