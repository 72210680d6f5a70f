import { buildCreate, buildDelete, buildUpdate } from '../../domain/records/changes';
import { toDueFields } from '../../domain/tasks/dueDates';
import { buildMoveChanges } from '../../domain/tasks/moves';
import { findFreeSortIndex, positionTask } from '../../domain/tasks/ordering';
import { canMoveTask } from '../../domain/tasks/permissions';
import { getSkipFields } from '../../domain/tasks/recurrence';
import { TASK_STATUS_LABELS } from '../../domain/tasks/schema';
import { getToday } from '../../domain/time/calendar';
import { saveEdit, saveEdits } from '../mutations/thunks';
import { selectRecordOrTombstone } from '../records/selectors';
import { selectMembership, selectTimeZone, selectUserId } from '../session/selectors';
import { selectTask, selectTasksByStatus } from './selectors';

/** Returns the update that writes `fields`. It omits `sortIndex` for a creator, who may edit but not move. */
function buildTaskUpdate(state, task, fields) {
  const { sortIndex, ...editedFields } = fields;
  return buildUpdate('tasks', task, canMoveTask(task, selectMembership(state)) ? fields : editedFields);
}

function selectFreeSortIndex(state, dueAt) {
  return findFreeSortIndex(selectTasksByStatus(state, 'todo'), dueAt ?? Date.now(), Date.now());
}

export function buildTaskCreate(state, taskId, fields) {
  const sortIndex = selectFreeSortIndex(state, fields.dueAt);
  return buildCreate('tasks', taskId, { ...fields, sortIndex, createdBy: selectUserId(state) });
}

export function createTask(fields) {
  return (dispatch, getState, { createId }) => {
    const changes = [buildTaskCreate(getState(), createId(), fields)];
    dispatch(saveEdit({ label: `Add ${fields.title}`, changes }));
  };
}

/** Saves `fields` over `baseRecord`. A new due time also moves the task to its chronological position. */
export function updateTask({ baseRecord, fields }) {
  return (dispatch, getState) => {
    const isRescheduled = Boolean(fields.dueAt) && fields.dueAt !== baseRecord.dueAt;
    const sortIndex = isRescheduled ? selectFreeSortIndex(getState(), fields.dueAt) : baseRecord.sortIndex;
    const changes = [buildTaskUpdate(getState(), baseRecord, { ...fields, sortIndex })];
    dispatch(saveEdit({ label: `Edit ${baseRecord.title}`, changes }));
  };
}

export function deleteTask(task) {
  return saveEdit({ label: `Delete ${task.title}`, changes: [buildDelete('tasks', task)] });
}

export function logTraining({ horseId, title, notes }) {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    const timeZone = selectTimeZone(getState());
    const dueFields = toDueFields({ dueDate: getToday(timeZone) }, timeZone);
    const completionFields = { status: 'done', completedAt: Date.now(), completedBy: userId };
    const fields = { title, notes, horseIds: [horseId], category: 'training', assigneeId: userId };
    dispatch(createTask({ ...fields, ...dueFields, ...completionFields }));
  };
}

function buildMoveEdit(state, task, fields) {
  const context = {
    nextTask: selectRecordOrTombstone(state, 'tasks', task.nextTaskId),
    membership: selectMembership(state),
    timeZone: selectTimeZone(state),
    now: Date.now(),
  };
  const isReorder = fields.status === task.status;
  return {
    label: isReorder ? `Reorder ${task.title}` : `Move ${task.title} to ${TASK_STATUS_LABELS[fields.status]}`,
    changes: buildMoveChanges(task, fields, context),
  };
}

/**
 * Moves a task to the column `status`, next to `afterTaskId` or `beforeTaskId`. Without either it keeps its
 * `sortIndex`. Nothing happens if the task has been deleted or is no longer the user's to move.
 */
export function moveTask({ taskId, status, afterTaskId, beforeTaskId }) {
  return (dispatch, getState) => {
    const state = getState();
    const task = selectTask(state, taskId);
    const canMove = (candidate) => canMoveTask(candidate, selectMembership(state));
    if (!task || !canMove(task)) {
      return;
    }
    const columnTasks = afterTaskId || beforeTaskId ? selectTasksByStatus(state, status) : [];
    const positions = positionTask({ task, columnTasks, afterTaskId, beforeTaskId, canMove });
    const moves = positions.length > 0 ? positions : [{ task, sortIndex: task.sortIndex }];
    dispatch(
      saveEdits(moves.map((move) => buildMoveEdit(state, move.task, { status, sortIndex: move.sortIndex }))),
    );
  };
}

export function completeTask(taskId) {
  return moveTask({ taskId, status: 'done' });
}

/** Returns a task to the column and position that it had as `previousTask`. */
export function undoTaskMove({ id, status, sortIndex }) {
  return (dispatch, getState) => {
    const task = selectTask(getState(), id);
    if (task && canMoveTask(task, selectMembership(getState()))) {
      dispatch(saveEdit(buildMoveEdit(getState(), task, { status, sortIndex })));
    }
  };
}

/** Applies each `{ taskId, fields }` of `updates` as its own mutation, labelled with `verb`. */
export function updateTasks(verb, updates) {
  return (dispatch, getState) => {
    const edits = updates.flatMap(({ taskId, fields }) => {
      const task = selectTask(getState(), taskId);
      return task
        ? [{ label: `${verb} ${task.title}`, changes: [buildTaskUpdate(getState(), task, fields)] }]
        : [];
    });
    dispatch(saveEdits(edits));
  };
}

/** Moves an overdue recurring `task` to its next date and returns its `dueAt`, or null if its course has ended. */
export function skipTask(task) {
  return (dispatch, getState) => {
    const timeZone = selectTimeZone(getState());
    const fields = getSkipFields(task, { today: getToday(timeZone), timeZone });
    if (!fields) {
      return null;
    }
    dispatch(updateTasks('Skip', [{ taskId: task.id, fields }]));
    return fields.dueAt;
  };
}
