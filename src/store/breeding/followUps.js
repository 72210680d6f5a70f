// The scans and the flush of a cycle, as tasks on the Task Board.
import { listFollowUps } from '../../domain/breeding/gestation';
import { buildDelete, buildPrecondition, markOptional } from '../../domain/records/changes';
import { getDueDate, getDueTime, toDueFields } from '../../domain/tasks/dueDates';
import { canEditTask } from '../../domain/tasks/permissions';
import { getToday } from '../../domain/time/calendar';
import { saveEdits } from '../mutations/thunks';
import { selectMembership, selectTimeZone } from '../session/selectors';
import { selectTask } from '../tasks/selectors';
import { buildTaskCreate } from '../tasks/thunks';

/** The new task keeps the assignee, notes and time of `replacedTask`. */
function buildFollowUpCreate(state, { followUp, mareId, replacedTask = {} }) {
  const timeZone = selectTimeZone(state);
  return buildTaskCreate(state, followUp.taskId, {
    title: followUp.title,
    category: 'vet',
    horseIds: [mareId],
    assigneeId: replacedTask.assigneeId,
    notes: replacedTask.notes,
    ...toDueFields({ dueDate: followUp.date, dueTime: getDueTime(replacedTask, timeZone) }, timeZone),
  });
}

export function scheduleFollowUps({ cycle, followUps }) {
  return (dispatch, getState) => {
    const edits = followUps.map((followUp) => ({
      label: `Add ${followUp.title}`,
      changes: [
        buildFollowUpCreate(getState(), { followUp, mareId: cycle.mareId }),
        buildPrecondition('breedingCycles', cycle),
      ],
    }));
    dispatch(saveEdits(edits));
  };
}

/** Moves the future tasks of a cycle whose conception date has changed, and deletes those it no longer needs. */
export function rescheduleFollowUps({ previousDetails, details }) {
  return (dispatch, getState) => {
    const state = getState();
    const timeZone = selectTimeZone(state);
    const followUps = details ? listFollowUps(details) : [];
    const isReschedulable = (task) =>
      task?.status === 'todo' &&
      getDueDate(task, timeZone) > getToday(timeZone) &&
      canEditTask(task, selectMembership(state));

    const edits = listFollowUps(previousDetails).flatMap(({ title, taskId }) => {
      const task = selectTask(state, taskId);
      const followUp = followUps.find((candidate) => candidate.title === title);
      if (followUp?.taskId === taskId || !isReschedulable(task)) {
        return [];
      }
      const deletion = markOptional(buildDelete('tasks', task));
      if (!followUp) {
        return [{ label: `Delete ${task.title}`, changes: [deletion] }];
      }
      const create = buildFollowUpCreate(state, {
        followUp,
        mareId: details.cycle.mareId,
        replacedTask: task,
      });
      return [{ label: `Reschedule ${task.title}`, changes: [create, deletion] }];
    });
    dispatch(saveEdits(edits));
  };
}
