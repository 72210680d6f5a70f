import { selectPartitionRecords } from '../records/selectors';

/** Returns a note that is an alert on `horseId`, or undefined. */
export function selectHorseAlert(state, horseId) {
  return selectPartitionRecords(state, 'notes', horseId).find((note) => note.isAlert);
}
