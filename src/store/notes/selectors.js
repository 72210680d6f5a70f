import { createSelector } from '@reduxjs/toolkit';
import { sortNotes } from '../../domain/notes/notes';
import { isLiveRecord } from '../../domain/records/records';
import { selectPartitionGetter, selectPartitionRecords } from '../records/selectors';

/** Returns the notes of `horseId`: pinned first, then newest first. */
export const selectHorseNotes = createSelector(
  [(state, horseId) => selectPartitionRecords(state, 'notes', horseId)],
  sortNotes,
);

export const selectPinnedNotes = createSelector([selectHorseNotes], (notes) =>
  notes.filter(({ pinned }) => pinned),
);

/** Returns the newest note that is an alert on `horseId`, or undefined. */
export function selectHorseAlert(state, horseId) {
  return selectPinnedNotes(state, horseId).find((note) => note.isAlert);
}

/** Takes `(state, horseIds)`. A task can have 200 horses, so this runs again only when a note changes. */
export const selectAlertedHorseIds = createSelector(
  [(state) => selectPartitionGetter(state, 'notes'), (_state, horseIds) => horseIds],
  (getNotes, horseIds) =>
    horseIds.filter((horseId) =>
      Object.values(getNotes(horseId)).some((note) => isLiveRecord(note) && note.pinned && note.isAlert),
    ),
);
