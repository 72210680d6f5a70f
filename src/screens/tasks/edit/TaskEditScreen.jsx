import { useState } from 'react';
import { useSelector } from 'react-redux';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { canEditTask } from '../../../domain/tasks/permissions';
import { selectMembership } from '../../../store/session/selectors';
import { selectTask } from '../../../store/tasks/selectors';
import { TaskDetail } from './TaskDetail';
import { TaskForm } from './TaskForm';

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
  return task ? <TaskDetail task={task} /> : <MissingRecordScreen recordName="task" />;
}
