// A thunk throws a UserFacingError, and queues nothing, if the cache already shows that its edit is invalid.
import {
  buildEventChanges,
  buildEventCorrection,
  buildTransferChanges,
  buildUndoChanges,
} from '../../domain/breeding/changes';
import { getLatestEvent } from '../../domain/breeding/cycles';
import { BREEDING_EVENT_LABELS, EMBRYO_STATUS_LABELS } from '../../domain/breeding/schema';
import { UserFacingError } from '../../domain/errors';
import { buildCreate, buildDelete, buildUpdate } from '../../domain/records/changes';
import { selectHorseName } from '../horses/selectors';
import { saveEdit } from '../mutations/thunks';
import { rescheduleFollowUps } from './followUps';
import { selectActiveCycleError, selectCycleDetails, selectEmbryo, selectFlushedEmbryos } from './selectors';

function assertNoActiveCycle(state, mareId) {
  const message = selectActiveCycleError(state, mareId);
  if (message) {
    throw new UserFacingError(message);
  }
}

/** Queues `buildChanges(details, state)` for the cycle `cycleId`, and keeps its follow-up tasks in sync. */
function editCycle(cycleId, description, buildChanges) {
  return (dispatch, getState) => {
    const previousDetails = selectCycleDetails(getState(), cycleId);
    if (!previousDetails) {
      throw new UserFacingError('This cycle has been deleted.');
    }
    const label = `${description} for ${selectHorseName(getState(), previousDetails.cycle.mareId)}`;
    dispatch(saveEdit({ label, changes: buildChanges(previousDetails, getState()) }));
    dispatch(rescheduleFollowUps({ previousDetails, details: selectCycleDetails(getState(), cycleId) }));
  };
}

/** Starts a cycle, which is a transfer if `fields` has a `sourceEmbryoId`. Returns its id. */
export function startCycle(fields) {
  return (dispatch, getState, { createId }) => {
    const state = getState();
    assertNoActiveCycle(state, fields.mareId);
    const cycleId = createId();
    const changes = fields.sourceEmbryoId
      ? buildTransferChanges({
          ...fields,
          cycleId,
          embryo: selectEmbryo(state, fields.sourceEmbryoId),
          now: Date.now(),
        })
      : [buildCreate('breedingCycles', cycleId, fields)];
    dispatch(saveEdit({ label: `Start a cycle for ${selectHorseName(state, fields.mareId)}`, changes }));
    return cycleId;
  };
}

/** A corrected stallion is also the sire of the embryos flushed in the cycle. */
export function updateCycle({ baseRecord, fields }) {
  return editCycle(baseRecord.id, 'Edit the cycle', (_details, state) => {
    const update = buildUpdate('breedingCycles', baseRecord, fields);
    const isSireChanged = 'stallionId' in update.changedFields || 'stallionName' in update.changedFields;
    const embryos = isSireChanged ? selectFlushedEmbryos(state, baseRecord.id) : [];
    const sireFields = { sireId: fields.stallionId, sireName: fields.stallionName };
    return [update, ...embryos.map((embryo) => buildUpdate('embryos', embryo, sireFields))];
  });
}

export function closeCycle(cycleId) {
  return editCycle(cycleId, 'Close the cycle', ({ cycle }) => [
    buildUpdate('breedingCycles', cycle, { status: 'closed' }),
  ]);
}

export function deleteCycle(cycleId) {
  return editCycle(cycleId, 'Delete the cycle', ({ cycle }) => [buildDelete('breedingCycles', cycle)]);
}

/** `fields` are those of `buildEventChanges`. */
export function addBreedingEvent({ cycleId, fields }) {
  return (dispatch, _getState, { createId }) => {
    function buildChanges({ cycle, events }, state) {
      const mareName = selectHorseName(state, cycle.mareId);
      return buildEventChanges({ cycle, events, mareName, fields, now: Date.now(), createId });
    }
    dispatch(editCycle(cycleId, `Record “${BREEDING_EVENT_LABELS[fields.type]}”`, buildChanges));
  };
}

export function updateBreedingEvent({ baseRecord: event, fields: { date, notes } }) {
  return editCycle(event.cycleId, `Edit “${BREEDING_EVENT_LABELS[event.type]}”`, ({ cycle }) =>
    buildEventCorrection({ cycle, event, date, notes }),
  );
}

/** `expectedEventId` is the event that the user confirmed, in case a teammate has added another since. */
export function undoLatestEvent(cycleId, expectedEventId) {
  return editCycle(cycleId, 'Undo the latest breeding event', (details, state) => {
    const { cycle, events } = details;
    const event = getLatestEvent(events);
    if (!event || (expectedEventId && event.id !== expectedEventId)) {
      throw new UserFacingError('The timeline has just changed. Check it and try again.');
    }
    const isReactivating = event.type === cycle.status;
    if (isReactivating) {
      assertNoActiveCycle(state, cycle.mareId);
    }
    return buildUndoChanges({ ...details, flushedEmbryos: selectFlushedEmbryos(state, cycleId) });
  });
}

/** Saves `fields` over `baseRecord`, or as a bought embryo when that is undefined. */
export function saveEmbryo({ baseRecord, fields }) {
  return (dispatch, _getState, { createId }) => {
    const change = baseRecord
      ? buildUpdate('embryos', baseRecord, fields)
      : buildCreate('embryos', createId(), fields);
    dispatch(saveEdit({ label: `${baseRecord ? 'Edit' : 'Add'} embryo ${fields.label}`, changes: [change] }));
  };
}

/** `status` is "lost" or "stored". */
export function setEmbryoStatus(embryo, status) {
  const label = `Mark embryo ${embryo.label} as ${EMBRYO_STATUS_LABELS[status].toLowerCase()}`;
  return saveEdit({ label, changes: [buildUpdate('embryos', embryo, { status })] });
}

export function deleteEmbryo(embryo) {
  return saveEdit({ label: `Delete embryo ${embryo.label}`, changes: [buildDelete('embryos', embryo)] });
}
