import { createSelector } from '@reduxjs/toolkit';
import { listParentCandidates } from '../../domain/pedigree/edits';
import { buildPedigree } from '../../domain/pedigree/tree';
import { toSearchKey } from '../../domain/text/search';
import { selectHorse, selectHorses } from '../horses/selectors';

/** Returns the `getHorse(id)` that the pedigree functions take. */
export const selectHorseLookup = createSelector([selectHorses], (horses) => {
  const horsesById = new Map(horses.map((horse) => [horse.id, horse]));
  return (horseId) => horsesById.get(horseId);
});

export const selectPedigree = createSelector([selectHorse, selectHorseLookup], (horse = {}, getHorse) =>
  buildPedigree(horse, getHorse),
);

export const selectOffspring = createSelector(
  [selectHorses, (_state, horseId) => horseId],
  (horses, horseId) => horses.filter(({ sireId, damId }) => sireId === horseId || damId === horseId),
);

/** Takes `horseId`, which is undefined for a new horse, and `side`. Returns `{ horse, nameKey }` entries. */
export const selectParentCandidates = createSelector(
  [selectHorses, (_state, horseId) => horseId, (_state, _horseId, side) => side],
  (horses, horseId, side) =>
    listParentCandidates({ horses, horseId, side }).map((horse) => ({
      horse,
      nameKey: toSearchKey(horse.name),
    })),
);
