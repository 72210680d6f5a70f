import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { sortByKey } from '../../domain/arrays';
import { buildHorseEntry } from '../../domain/horses/search';
import { listTags } from '../../domain/horses/tags';
import { selectRecord, selectRecordOrTombstone, selectRecords } from '../records/selectors';

const getHorseEntry = weakMapMemoize(buildHorseEntry);

export const selectHorse = (state, horseId) => selectRecord(state, 'horses', horseId);

/** A deleted horse keeps its name. The result is undefined for a horse that is not shared with the user. */
export const selectHorseName = (state, horseId) => selectRecordOrTombstone(state, 'horses', horseId)?.name;

/** Returns each horse with its search keys, in name order. */
export const selectHorseEntries = createSelector([(state) => selectRecords(state, 'horses')], (horses) =>
  sortByKey(
    horses.map((horse) => getHorseEntry(horse)),
    ({ sortKey }) => sortKey,
  ),
);

/** Returns the horses in name order. */
export const selectHorses = createSelector([selectHorseEntries], (entries) =>
  entries.map(({ horse }) => horse),
);

export const selectHorseTags = createSelector([selectHorses], listTags);
