import { UserFacingError } from '../errors';
import { buildCreate, buildDelete, buildUpdate, markOptional } from '../records/changes';
import {
  getLatestEvent,
  getMilestoneId,
  isMilestone,
  listValidEventTypes,
  TRANSITION_BY_EVENT_TYPE,
} from './cycles';
import { EMBRYO_UNAVAILABLE_MESSAGE } from './invariants';
import { CYCLE_STATUS_LABELS } from './schema';

/** Returns the three changes of a transfer, which commit together: the cycle, the embryo and the event. */
export function buildTransferChanges({ cycleId, embryo, mareId, startDate, now }) {
  if (embryo?.status !== 'stored') {
    throw new UserFacingError(EMBRYO_UNAVAILABLE_MESSAGE);
  }
  const type = 'embryoTransferred';
  return [
    buildCreate('breedingCycles', cycleId, {
      mareId,
      startDate,
      method: 'embryoTransfer',
      sourceEmbryoId: embryo.id,
      stallionId: embryo.sireId,
      stallionName: embryo.sireName,
    }),
    buildUpdate('embryos', embryo, {
      status: 'transferred',
      recipientMareId: mareId,
      transferCycleId: cycleId,
    }),
    buildCreate('breedingEvents', getMilestoneId(cycleId, type), {
      cycleId,
      mareId,
      type,
      date: startDate,
      createdAt: now,
    }),
  ];
}

/** True for the event that was created together with `cycle`, from a stored embryo. */
export function isSourceTransfer(event, cycle) {
  return event.type === 'embryoTransferred' && cycle.sourceEmbryoId !== null;
}

/** A cycle starts no later than any `event` of it, and exactly on the day of its source transfer. */
function buildStartDateUpdate(event, cycle) {
  const isStart = event.date < cycle.startDate || isSourceTransfer(event, cycle);
  return markOptional(buildUpdate('breedingCycles', cycle, isStart ? { startDate: event.date } : {}));
}

function buildFlushChanges({ cycle, mareName, flushEventId, flush, createId }) {
  const { labels = [], ageDays, isClosingCycle } = flush;
  const embryoFields = {
    cycleId: cycle.id,
    flushEventId,
    donorMareId: cycle.mareId,
    donorMareName: mareName,
    sireId: cycle.stallionId,
    sireName: cycle.stallionName,
    ageDays,
  };
  const creates = labels.map((label) => buildCreate('embryos', createId(), { ...embryoFields, label }));
  return isClosingCycle ? [...creates, buildUpdate('breedingCycles', cycle, { status: 'closed' })] : creates;
}

/**
 * Returns the changes that add an event to `cycle`. `fields` is `{ type, date, notes }`, and for a flush also
 * `{ labels, ageDays, isClosingCycle }`.
 */
export function buildEventChanges({ cycle, events, mareName, fields, now, createId }) {
  const { type, date, notes, ...flush } = fields;
  if (!listValidEventTypes({ cycle, events }).includes(type)) {
    throw new UserFacingError(
      `This can’t be added now that the cycle is marked “${CYCLE_STATUS_LABELS[cycle.status]}”.`,
    );
  }
  const eventId = isMilestone(type) ? getMilestoneId(cycle.id, type) : createId();
  // Undo follows `createdAt`, which must increase even if this phone's clock is behind.
  const createdAt = Math.max(now, (getLatestEvent(events)?.createdAt ?? 0) + 1);
  const eventFields = { cycleId: cycle.id, mareId: cycle.mareId, type, date, notes, createdAt };
  const create = buildCreate('breedingEvents', eventId, eventFields);

  if (type === 'embryoFlushed') {
    return [create, ...buildFlushChanges({ cycle, mareName, flushEventId: eventId, flush, createId })];
  }
  const transition = TRANSITION_BY_EVENT_TYPE[type];
  return [
    create,
    transition
      ? buildUpdate('breedingCycles', cycle, { status: transition.to })
      : buildStartDateUpdate(eventFields, cycle),
  ];
}

/** Returns the changes that correct the `date` and `notes` of `event`. */
export function buildEventCorrection({ cycle, event, date, notes }) {
  return [
    buildUpdate('breedingEvents', event, { date, notes }),
    buildStartDateUpdate({ ...event, date }, cycle),
  ];
}

/** Returns the changes that undo the latest of `events` and all that it did. A closed cycle stays closed. */
export function buildUndoChanges({ cycle, events, embryo, flushedEmbryos }) {
  const event = getLatestEvent(events);
  const eventDelete = buildDelete('breedingEvents', event);
  if (isSourceTransfer(event, cycle)) {
    const storedFields = { status: 'stored', recipientMareId: null, transferCycleId: null };
    return [eventDelete, buildDelete('breedingCycles', cycle), buildUpdate('embryos', embryo, storedFields)];
  }
  const transition = TRANSITION_BY_EVENT_TYPE[event.type];
  if (transition?.to === cycle.status) {
    return [eventDelete, buildUpdate('breedingCycles', cycle, { status: transition.from })];
  }
  const eventEmbryos = flushedEmbryos.filter(({ flushEventId }) => flushEventId === event.id);
  const transferredEmbryo = eventEmbryos.find(({ status }) => status === 'transferred');
  if (transferredEmbryo) {
    throw new UserFacingError(
      `${transferredEmbryo.label} has been transferred, so this flush can’t be undone.`,
    );
  }
  return [eventDelete, ...eventEmbryos.map((eventEmbryo) => buildDelete('embryos', eventEmbryo))];
}
