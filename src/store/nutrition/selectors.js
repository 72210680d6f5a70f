// The plan and the round depend only on horses and plan items, so a new log recomputes neither.
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { sortByKey } from '../../domain/arrays';
import { memoizeByObject } from '../../domain/memoize';
import { groupBySlot, hasItemEnded, isItemActive } from '../../domain/nutrition/plan';
import { listProducts } from '../../domain/nutrition/products';
import { buildFeedings, getRoundSortKey, isFeedingComplete } from '../../domain/nutrition/round';
import { isLiveRecord } from '../../domain/records/records';
import { buildSearchText } from '../../domain/text/search';
import { selectHorses } from '../horses/selectors';
import { selectRejections } from '../mutations/selectors';
import {
  selectIsLoaded,
  selectPartitionGetter,
  selectPartitionRecords,
  selectRecord,
  selectRecords,
} from '../records/selectors';
import { selectStableId } from '../session/selectors';

const selectItemGetter = (state) => selectPartitionGetter(state, 'feedPlanItems');
const selectLogGetter = (state) => selectPartitionGetter(state, 'feedLogs');
const selectDate = (_state, date) => date;
const selectSlot = (_state, _date, slot) => slot;

function listItems(itemsById, isIncluded) {
  return Object.values(itemsById).filter((item) => isLiveRecord(item) && isIncluded(item));
}

const getPlanRow = weakMapMemoize((horse, itemsById, date) => {
  const items = listItems(itemsById, (item) => !hasItemEnded(item, date));
  const searchText = buildSearchText([
    horse.name,
    horse.stallName,
    ...new Set(items.map(({ product }) => product)),
  ]);
  return { id: horse.id, horse, itemsBySlot: groupBySlot(items), itemCount: items.length, searchText };
});

function indexIncompleteFeedings(feedings, logsById) {
  const incompleteFeedings = feedings.filter((feeding) => !isFeedingComplete(feeding, logsById));
  return Object.fromEntries(incompleteFeedings.map((feeding) => [feeding.slot, feeding]));
}

const getRoundRow = weakMapMemoize((horse, itemsById, date) => {
  const itemsBySlot = groupBySlot(listItems(itemsById, (item) => isItemActive(item, date)));
  const feedings = buildFeedings(horse, itemsBySlot, date);
  const getIncompleteBySlot = memoizeByObject((logsById) => indexIncompleteFeedings(feedings, logsById));
  return { id: horse.id, horse, itemsBySlot, feedings, getIncompleteBySlot, sortKey: getRoundSortKey(horse) };
});

export const selectFeedItems = (state, horseId) => selectPartitionRecords(state, 'feedPlanItems', horseId);
export const selectFeedItem = (state, itemId, horseId) =>
  selectRecord(state, 'feedPlanItems', itemId, horseId);
export const selectFeedLogs = (state, horseId) => selectPartitionRecords(state, 'feedLogs', horseId);
export const selectFeedLog = (state, logId, horseId) => selectRecord(state, 'feedLogs', logId, horseId);

export const selectIsFeedLoaded = (state) =>
  ['horses', 'feedPlanItems', 'feedLogs'].every((collection) => selectIsLoaded(state, collection));

/** Takes `(state, date)` and returns the grid's rows in name order. A sold horse stays until its plan ends. */
export const selectFeedPlan = createSelector(
  [selectHorses, selectItemGetter, selectDate],
  (horses, getItems, date) =>
    horses
      .map((horse) => getPlanRow(horse, getItems(horse.id), date))
      .filter(({ horse, itemCount }) => horse.status !== 'sold' || itemCount > 0),
);

/** Takes `(state, date)` and returns `{ id, horse, itemsBySlot }` for each horse fed that day, in stall order. */
export const selectFeedRound = createSelector(
  [selectHorses, selectItemGetter, selectDate],
  (horses, getItems, date) => {
    const rows = horses.map((horse) => getRoundRow(horse, getItems(horse.id), date));
    return sortByKey(
      rows.filter(({ feedings }) => feedings.length > 0),
      ({ sortKey }) => sortKey,
    );
  },
);

/** Takes `(state, date, slot)`. */
export const selectFeedings = createSelector([selectFeedRound, selectSlot], (round, slot) =>
  round.flatMap(({ feedings }) => feedings.filter((feeding) => feeding.slot === slot)),
);

// One pass over the horses serves all four slots.
const selectIncompleteRound = createSelector([selectFeedRound, selectLogGetter], (round, getLogs) =>
  round.map((row) => row.getIncompleteBySlot(getLogs(row.id))),
);

/** Takes `(state, date, slot)` and returns the feedings in which an item has not been given. */
export const selectIncompleteFeedings = createSelector([selectIncompleteRound, selectSlot], (round, slot) =>
  round.map((feedingsBySlot) => feedingsBySlot[slot]).filter(Boolean),
);

export const selectProducts = createSelector(
  [(state) => selectRecords(state, 'feedPlanItems')],
  listProducts,
);

/** Returns the user's feed logs that the server rejected, such as those that someone else created first. */
export const selectRejectedFeedLogs = createSelector(
  [selectRejections, selectStableId],
  (rejections, stableId) =>
    rejections.filter(
      (rejection) => rejection.stableId === stableId && rejection.changes[0].collection === 'feedLogs',
    ),
);
