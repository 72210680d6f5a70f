// These checks run in the transaction, to roll a queued edit back with a reason. The rules give none.
import { UserFacingError } from '../errors';
import { isActiveCycle, isValidTransition } from './cycles';
import { CYCLE_STATUS_LABELS } from './schema';

export const EMBRYO_UNAVAILABLE_MESSAGE = 'This embryo is no longer in storage.';

export function describeActiveCycle(mareName) {
  return `${mareName} already has an open cycle. Close it before you start another.`;
}

export function describeInvalidTransition(status, nextStatus) {
  return isValidTransition(status, nextStatus)
    ? null
    : `This cycle was marked “${CYCLE_STATUS_LABELS[status]}” before your change was sent.`;
}

async function checkActivation({ cycle, isNew, lock, readRecord }) {
  const [mare, embryo] = await Promise.all([
    readRecord('horses', cycle.mareId),
    cycle.sourceEmbryoId && readRecord('embryos', cycle.sourceEmbryoId),
  ]);
  if (!mare || mare.deleted) {
    throw new UserFacingError(`${mare?.name ?? 'The mare'} was deleted before your change was sent.`);
  }
  if (mare.sex !== 'mare') {
    throw new UserFacingError(`${mare.name} is no longer recorded as a mare.`);
  }
  if (lock) {
    throw new UserFacingError(describeActiveCycle(mare.name));
  }
  if (isNew && cycle.sourceEmbryoId && embryo?.status !== 'stored') {
    throw new UserFacingError(EMBRYO_UNAVAILABLE_MESSAGE);
  }
}

/** Returns the write that acquires or releases the mare's lock, which an active cycle must hold. */
export async function enforceCycleInvariants({ record, previousRecord, readRecord }) {
  const transitionError =
    previousRecord && !record.deleted && describeInvalidTransition(previousRecord.status, record.status);
  if (transitionError) {
    throw new UserFacingError(transitionError);
  }
  const lock = await readRecord('mareLocks', record.mareId);
  const isActive = isActiveCycle(record);
  if (isActive === (lock?.cycleId === record.id)) {
    return [];
  }
  if (isActive) {
    await checkActivation({ cycle: record, isNew: !previousRecord, lock, readRecord });
  }
  return [{ collection: 'mareLocks', id: record.mareId, fields: isActive ? { cycleId: record.id } : null }];
}

/** A transfer event is exempt, because it is created in the same transaction as its cycle. */
export async function enforceEventInvariants({ record, readRecord }) {
  if (record.deleted || record.type === 'embryoTransferred') {
    return [];
  }
  const cycle = await readRecord('breedingCycles', record.cycleId);
  if (!cycle || cycle.deleted) {
    throw new UserFacingError('The cycle that this belongs to wasn’t saved, or has been deleted.');
  }
  return [];
}

/** Rejects a transfer, a loss or a deletion of an embryo that someone else has moved since it was seen. */
export function describeObsoleteEmbryoChange({ baseRecord, changedFields }, embryo) {
  const isMoving = 'status' in changedFields || 'deleted' in changedFields;
  const hasMoved =
    embryo.status !== baseRecord.status || embryo.transferCycleId !== baseRecord.transferCycleId;
  return isMoving && hasMoved && embryo.status !== 'stored' ? EMBRYO_UNAVAILABLE_MESSAGE : null;
}
