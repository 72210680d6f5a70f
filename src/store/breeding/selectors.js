import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { groupByKey, sortByKey } from '../../domain/arrays';
import { isActiveCycle, sortEvents } from '../../domain/breeding/cycles';
import { getGestation } from '../../domain/breeding/gestation';
import { describeActiveCycle } from '../../domain/breeding/invariants';
import { EMBRYO_STATUS_LABELS } from '../../domain/breeding/schema';
import { toSortKey } from '../../domain/text/search';
import { selectHorseName, selectHorses } from '../horses/selectors';
import { selectIsLoaded, selectPartitionRecords, selectRecord, selectRecords } from '../records/selectors';

const FOALING_NOTICE_DAYS = 30;
const EMBRYO_STATUSES = Object.keys(EMBRYO_STATUS_LABELS);

const buildCycleDetails = weakMapMemoize((cycle, mareEvents, embryo) => ({
  cycle,
  embryo,
  events: sortEvents(mareEvents.filter(({ cycleId }) => cycleId === cycle.id)),
}));

export const selectIsBreedingLoaded = (state) =>
  ['horses', 'breedingCycles', 'breedingEvents', 'embryos'].every((collection) =>
    selectIsLoaded(state, collection),
  );

export const selectEmbryo = (state, embryoId) => selectRecord(state, 'embryos', embryoId);

/** Returns `{ cycle, events, embryo }`, or undefined. `events` are newest first, and `embryo` is the source embryo. */
export function selectCycleDetails(state, cycleId, mareId) {
  const cycle = selectRecord(state, 'breedingCycles', cycleId, mareId);
  if (!cycle) {
    return undefined;
  }
  const mareEvents = selectPartitionRecords(state, 'breedingEvents', cycle.mareId);
  return buildCycleDetails(cycle, mareEvents, selectEmbryo(state, cycle.sourceEmbryoId));
}

/** Returns the open or pregnant cycle of `mareId`, or undefined. */
export function selectActiveCycle(state, mareId) {
  return selectPartitionRecords(state, 'breedingCycles', mareId).find(isActiveCycle);
}

export const selectIsInFoal = (state, mareId) => selectActiveCycle(state, mareId)?.status === 'pregnant';

/** Returns the message that rejects another active cycle for `mareId`, or null if she has none. */
export function selectActiveCycleError(state, mareId) {
  return selectActiveCycle(state, mareId) ? describeActiveCycle(selectHorseName(state, mareId)) : null;
}

/** Returns the cycles in the name order of their mares, and each mare's newest first. */
export const selectCycles = createSelector(
  [selectHorses, (state) => selectRecords(state, 'breedingCycles')],
  (horses, cycles) => {
    const indexByMareId = new Map(horses.map(({ id }, index) => [id, index]));
    const newestCycles = sortByKey(cycles, ({ startDate }) => startDate).reverse();
    return sortByKey(
      newestCycles.filter(({ mareId }) => indexByMareId.has(mareId)),
      ({ mareId }) => indexByMareId.get(mareId),
    );
  },
);

/** Returns the embryos by label, the stored ones first. */
export const selectEmbryos = createSelector([(state) => selectRecords(state, 'embryos')], (embryos) =>
  sortByKey(embryos, ({ status, label }) => `${EMBRYO_STATUSES.indexOf(status)}${toSortKey(label)}`),
);

export const selectFlushedEmbryos = createSelector(
  [selectEmbryos, (_state, cycleId) => cycleId],
  (embryos, cycleId) => embryos.filter((embryo) => embryo.cycleId === cycleId),
);

/** Takes `(state, today)` and returns the details of the cycles that are due soon or overdue, earliest first. */
export const selectUpcomingFoalings = createSelector(
  [selectCycles, (state) => selectRecords(state, 'breedingEvents'), selectEmbryos, (_state, today) => today],
  (cycles, events, embryos, today) => {
    const eventsByCycleId = groupByKey(events, ({ cycleId }) => cycleId);
    const findEmbryo = (embryoId) => embryos.find(({ id }) => id === embryoId);
    const getRemainingDays = (details) => getGestation(details, today).remainingDays;
    const foalings = cycles
      .filter(({ status }) => status === 'pregnant')
      .map((cycle) =>
        buildCycleDetails(cycle, eventsByCycleId.get(cycle.id) ?? [], findEmbryo(cycle.sourceEmbryoId)),
      )
      .filter((details) => getRemainingDays(details) <= FOALING_NOTICE_DAYS);
    return sortByKey(foalings, getRemainingDays);
  },
);

export const selectMares = createSelector([selectHorses], (horses) =>
  horses.filter(({ sex }) => sex === 'mare'),
);

export const selectRecipientCandidates = createSelector([selectMares, selectCycles], (mares, cycles) => {
  const activeMareIds = new Set(cycles.filter(isActiveCycle).map(({ mareId }) => mareId));
  return mares.filter(({ id, status }) => status !== 'sold' && !activeMareIds.has(id));
});
