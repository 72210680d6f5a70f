import { createSelector } from '@reduxjs/toolkit';
import { sortNotes } from '../../domain/notes/notes';
import { selectPartitionRecords } from '../records/selectors';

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
