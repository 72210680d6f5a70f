import { createSelector } from '@reduxjs/toolkit';
import { buildHorseEntry } from '../../domain/horses/search';
import { listTags } from '../../domain/horses/tags';
import { memoizeByObject } from '../../domain/memoize';
import { selectRecord, selectRecordOrTombstone, selectRecords } from '../records/selectors';

const getHorseEntry = memoizeByObject(buildHorseEntry);

export const selectHorse = (state, horseId) => selectRecord(state, 'horses', horseId);

/** A deleted horse keeps its name. The result is undefined for a horse that is not shared with the user. */
export const selectHorseName = (state, horseId) => selectRecordOrTombstone(state, 'horses', horseId)?.name;

/** Returns each horse with its search keys, in name order. A sort without a comparator runs in native code. */
export const selectHorseEntries = createSelector([(state) => selectRecords(state, 'horses')], (horses) => {
  const entriesBySortKey = new Map(horses.map(getHorseEntry).map((entry) => [entry.sortKey, entry]));
  return [...entriesBySortKey.keys()].sort().map((sortKey) => entriesBySortKey.get(sortKey));
});

/** Returns the horses in name order. */
export const selectHorses = createSelector([selectHorseEntries], (entries) =>
  entries.map(({ horse }) => horse),
);

export const selectHorseTags = createSelector([selectHorses], listTags);
