import { createSelector } from '@reduxjs/toolkit';
import { sortTackItems } from '../../domain/tack/tackItems';
import { selectHorses } from '../horses/selectors';
import { selectPartitionRecords, selectRecords } from '../records/selectors';

/** Returns the tack of `horseId` in type order. */
export const selectTackItems = createSelector(
  [(state, horseId) => selectPartitionRecords(state, 'tackItems', horseId)],
  sortTackItems,
);

/** Returns the horses other than `horseId` that have tack to copy. */
export const selectTackSources = createSelector(
  [selectHorses, (state) => selectRecords(state, 'tackItems'), (_state, horseId) => horseId],
  (horses, tackItems, horseId) => {
    const sourceIds = new Set(tackItems.map((tackItem) => tackItem.horseId));
    return horses.filter(({ id }) => id !== horseId && sourceIds.has(id));
  },
);
