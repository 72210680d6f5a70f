import { createSelector } from '@reduxjs/toolkit';
import { createSorter } from '../../domain/arrays';
import { buildHorseEntry } from '../../domain/horses/search';
import { listTags } from '../../domain/horses/tags';
import { memoizeByObject } from '../../domain/memoize';
import { selectRecord, selectRecordOrTombstone, selectRecords } from '../records/selectors';

const getHorseEntry = memoizeByObject(buildHorseEntry);
const sortHorseEntries = createSorter((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

export const selectHorse = (state, horseId) => selectRecord(state, 'horses', horseId);

/** A deleted horse keeps its name. The result is undefined for a horse that is not shared with the user. */
export const selectHorseName = (state, horseId) => selectRecordOrTombstone(state, 'horses', horseId)?.name;

/** Returns each horse with its search keys, in name order. */
export const selectHorseEntries = createSelector([(state) => selectRecords(state, 'horses')], (horses) =>
  sortHorseEntries(horses.map(getHorseEntry)),
);

/** Returns the horses in name order. */
export const selectHorses = createSelector([selectHorseEntries], (entries) =>
  entries.map(({ horse }) => horse),
);

export const selectHorseTags = createSelector([selectHorses], listTags);
