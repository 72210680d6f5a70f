// The state machine of a cycle. firestore.rules enforces the same transitions.
import { sortByKey } from '../arrays';
import { ACTIVE_CYCLE_STATUSES } from './schema';

export const TRANSITION_BY_EVENT_TYPE = {
  pregnancyConfirmed: { from: 'open', to: 'pregnant' },
  foaled: { from: 'pregnant', to: 'foaled' },
  failed: { from: 'pregnant', to: 'failed' },
};

// An event cannot be dated before one of a lower stage. Scans and flushes have no stage.
const STAGE_BY_EVENT_TYPE = {
  insemination: 1,
  embryoTransferred: 1,
  pregnancyConfirmed: 2,
  foaled: 3,
  failed: 3,
};

export function isActiveCycle(cycle) {
  return ACTIVE_CYCLE_STATUSES.includes(cycle?.status);
}

/** An event moves a cycle forwards, undoing that event moves it back, and any cycle can be closed. */
export function isValidTransition(status, nextStatus) {
  return (
    nextStatus === status ||
    nextStatus === 'closed' ||
    Object.values(TRANSITION_BY_EVENT_TYPE).some(
      ({ from, to }) => (from === status && to === nextStatus) || (to === status && from === nextStatus),
    )
  );
}

/** A milestone is an event that a cycle has at most once. */
export function isMilestone(type) {
  return type === 'embryoTransferred' || type in TRANSITION_BY_EVENT_TYPE;
}

export function getMilestoneId(cycleId, type) {
  return `${cycleId}_${type}`;
}

/** Returns the types of event that can be added to `cycle` now, the most likely first. */
export function listValidEventTypes({ cycle, events }) {
  if (cycle.status !== 'open') {
    return cycle.status === 'pregnant' ? ['foaled', 'scan', 'failed'] : [];
  }
  const hasEvent = (type) => events.some((event) => event.type === type);
  if (cycle.method === 'embryoTransfer') {
    return hasEvent('embryoTransferred')
      ? ['pregnancyConfirmed', 'scan']
      : ['embryoTransferred', 'scan', 'pregnancyConfirmed'];
  }
  return hasEvent('insemination')
    ? ['pregnancyConfirmed', 'scan', 'insemination', 'embryoFlushed']
    : ['insemination', 'scan', 'pregnancyConfirmed', 'embryoFlushed'];
}

/** Returns `events` by date, newest first. Those of one date are in reverse order of entry. */
export function sortEvents(events) {
  const enteredEvents = sortByKey(events, ({ createdAt }) => createdAt);
  return sortByKey(enteredEvents, ({ date }) => date).reverse();
}

/** Returns the event that was entered last, whatever its date. Only this one can be undone. */
export function getLatestEvent(events) {
  return sortByKey(events, ({ createdAt }) => createdAt).at(-1);
}

/** Returns one of `events` that an event of `type` on `date` would be on the wrong side of, or undefined. */
export function findOutOfOrderEvent(events, { type, date }) {
  const stage = STAGE_BY_EVENT_TYPE[type];
  return events.find((event) => {
    const otherStage = STAGE_BY_EVENT_TYPE[event.type];
    return (otherStage < stage && event.date > date) || (otherStage > stage && event.date < date);
  });
}
