// A task's `sortIndex` starts at its due time, so a column is chronological until someone reorders it.
import { compareKeys } from '../text/search';

const SORT_INDEX_STEP = 128;
const MIN_RESPACED_GAP = 1;

export function compareTasks(first, second) {
  return first.sortIndex - second.sortIndex || compareKeys(first.id, second.id);
}

export function sortTasks(tasks) {
  return [...tasks].sort(compareTasks);
}

/**
 * Returns an index in the first step from `instant` that none of `tasks` is in, so equal due times keep their
 * order of creation. The offset from `now` makes a tie unlikely with a task that this phone has not seen.
 */
export function findFreeSortIndex(tasks, instant, now) {
  const toStep = (sortIndex) => Math.floor(sortIndex / SORT_INDEX_STEP);
  const usedSteps = new Set(tasks.map(({ sortIndex }) => toStep(sortIndex)));
  let step = toStep(instant);
  while (usedSteps.has(step)) {
    step += 1;
  }
  return step * SORT_INDEX_STEP + (now % SORT_INDEX_STEP);
}

/** Returns evenly spaced indexes for `tasks` between `lower` and `upper`, either of which can be undefined. */
function spreadIndexes(tasks, lower, upper) {
  const span = SORT_INDEX_STEP * (tasks.length + 1);
  const start = lower ?? (upper ?? tasks[0].sortIndex) - span;
  const gap = ((upper ?? start + span) - start) / (tasks.length + 1);
  return tasks.map((_, index) => start + gap * (index + 1));
}

function isAscending(values, minGap) {
  const bounds = values.filter((value) => value !== undefined);
  return bounds.every((value, index) => index === 0 || value - bounds[index - 1] > minGap);
}

/**
 * Returns the `{ task, sortIndex }` writes that give `orderedTasks[movedIndex]` its position.
 * That is one write, unless repeated halving has exhausted the gap between its neighbours. The range then
 * widens over the neighbours for which `canMove(task)` holds, until it can be respaced.
 */
function assignSortIndexes(orderedTasks, movedIndex, canMove) {
  function assignRange(startIndex, endIndex) {
    const [lowerTask, upperTask] = [orderedTasks[startIndex - 1], orderedTasks[endIndex]];
    const tasks = orderedTasks.slice(startIndex, endIndex);
    const sortIndexes = spreadIndexes(tasks, lowerTask?.sortIndex, upperTask?.sortIndex);
    const minGap = tasks.length === 1 ? 0 : MIN_RESPACED_GAP;
    const isGapSufficient = isAscending([lowerTask?.sortIndex, ...sortIndexes, upperTask?.sortIndex], minGap);
    const [lowerCount, upperCount] = [lowerTask, upperTask].map((task) => (task && canMove(task) ? 1 : 0));
    return isGapSufficient || lowerCount + upperCount === 0
      ? tasks.map((task, index) => ({ task, sortIndex: sortIndexes[index] }))
      : assignRange(startIndex - lowerCount, endIndex + upperCount);
  }
  return assignRange(movedIndex, movedIndex + 1);
}

/**
 * Returns the writes that put `task` directly after `afterTaskId`, or directly before `beforeTaskId`.
 * `columnTasks` includes the tasks that a filter hides, so the order is right without the filter too.
 */
export function positionTask({ task, columnTasks, afterTaskId, beforeTaskId, canMove }) {
  const otherTasks = sortTasks(columnTasks.filter(({ id }) => id !== task.id));
  const anchorIndex = otherTasks.findIndex(({ id }) => id === (afterTaskId ?? beforeTaskId));
  if (anchorIndex === -1) {
    return [];
  }
  const movedIndex = afterTaskId ? anchorIndex + 1 : anchorIndex;
  const orderedTasks = [...otherTasks.slice(0, movedIndex), task, ...otherTasks.slice(movedIndex)];
  return assignSortIndexes(orderedTasks, movedIndex, canMove);
}

/**
 * Returns the anchor for `positionTask` that inserts `taskId` before `visibleTasks[insertionIndex]`.
 * The result is empty if the task is already there.
 */
export function getAnchor(visibleTasks, taskId, insertionIndex) {
  const [afterTaskId, beforeTaskId] = [
    visibleTasks[insertionIndex - 1]?.id,
    visibleTasks[insertionIndex]?.id,
  ];
  return afterTaskId === taskId || beforeTaskId === taskId ? {} : { afterTaskId, beforeTaskId };
}
