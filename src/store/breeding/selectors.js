import { selectPartitionRecords } from '../records/selectors';

export function selectIsInFoal(state, horseId) {
  return selectPartitionRecords(state, 'breedingCycles', horseId).some(({ status }) => status === 'pregnant');
}
