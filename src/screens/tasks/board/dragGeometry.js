// Coordinates are relative to the board: the column tabs, and below `listTop` one list or three.
// A geometry is { width, height, listTop, lists: [{ status, firstIndex, rows: [{ top, height }] }] }, where
// `rows` are the visible cards that can be reordered. The worklets run on the UI thread.
import { TASK_STATUS_LABELS } from '../../../domain/tasks/schema';

export const STATUSES = Object.keys(TASK_STATUS_LABELS);

const EDGE_HEIGHT = 72;
const MAX_SCROLL_STEP = 16;

/** Returns the entry of a geometry for the FlashList `list`, whose first `taskCount` items can be reordered. */
export function measureList({ list, status, taskCount, listTop }) {
  if (taskCount === 0) {
    return { status, firstIndex: 0, rows: [] };
  }
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const firstIndex = Math.min(Math.max(0, startIndex), taskCount);
  const contentTop = listTop + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const rows = Array.from({ length: Math.min(endIndex + 1, taskCount) - firstIndex }, (_, offset) => {
    const { y, height } = list.getLayout(firstIndex + offset);
    return { top: contentTop + y, height };
  });
  return { status, firstIndex, rows };
}

/** Returns the one of `items` at `x`, when they share `width` equally. */
export function getItemAtX(items, x, width) {
  'worklet';
  return items[Math.min(items.length - 1, Math.max(0, Math.floor((x / width) * items.length)))];
}

/** Returns `{ status, index, top, height }` of the card at `point`, or null. */
export function findCard(geometry, point) {
  const { status, firstIndex, rows } = getItemAtX(geometry.lists, point.x, geometry.width);
  const offset = rows.findIndex(({ top, height }) => point.y >= top && point.y < top + height);
  return point.y < geometry.listTop || offset === -1
    ? null
    : { status, index: firstIndex + offset, ...rows[offset] };
}

/** Returns the column at `point` and the insertion `index` in it, which is null over a column tab. */
export function findDropTarget(geometry, point) {
  'worklet';
  if (point.y < geometry.listTop) {
    return { status: getItemAtX(STATUSES, point.x, geometry.width), index: null };
  }
  const { status, firstIndex, rows } = getItemAtX(geometry.lists, point.x, geometry.width);
  return { status, index: firstIndex + rows.filter(({ top, height }) => top + height / 2 < point.y).length };
}

/** Returns how far `row` shifts for the card from `source` at `target`. Each has `status` and `index`. */
export function getRowOffset(row, source, target) {
  'worklet';
  if (target.index === null || target.status !== row.status) {
    return 0;
  }
  const isAfterSource = source.status === row.status && row.index > source.index;
  const isAfterTarget = row.index >= target.index;
  return (Number(isAfterTarget) - Number(isAfterSource)) * source.height;
}

/** Returns the distance to scroll in one frame, which grows as `y` nears the top or bottom of the lists. */
export function getEdgeScrollStep({ listTop, height }, y) {
  if (y < listTop) {
    return 0;
  }
  const topDepth = Math.max(0, listTop + EDGE_HEIGHT - y);
  const bottomDepth = Math.min(EDGE_HEIGHT, Math.max(0, y - (height - EDGE_HEIGHT)));
  return ((bottomDepth - topDepth) / EDGE_HEIGHT) * MAX_SCROLL_STEP;
}
