// Each function takes the details of a cycle: `{ cycle, events, embryo }`, with `events` newest first.
import { addCalendarDays, countDaysBetween } from '../time/calendar';
import { isActiveCycle } from './cycles';
import { DEFAULT_EMBRYO_AGE_DAYS } from './schema';

export const GESTATION_DAYS = 340;

const SCAN_DAYS = [15, 28, 45];

/** Returns day 0 of the pregnancy, or null before an insemination or transfer. Time in storage does not count. */
export function getConceptionDate({ events, embryo }) {
  const event = events.find(({ type }) => type === 'insemination' || type === 'embryoTransferred');
  if (event?.type === 'embryoTransferred') {
    return addCalendarDays(event.date, -(embryo?.ageDays ?? DEFAULT_EMBRYO_AGE_DAYS));
  }
  return event?.date ?? null;
}

/** Without a recorded insemination, as for a mare bought in foal, the count starts at the cycle's start date. */
export function getGestation(details, today) {
  const conceptionDate = getConceptionDate(details) ?? details.cycle.startDate;
  const dayCount = countDaysBetween(conceptionDate, today);
  return {
    dayCount,
    remainingDays: GESTATION_DAYS - dayCount,
    dueDate: addCalendarDays(conceptionDate, GESTATION_DAYS),
  };
}

/**
 * Returns the vet's visits that follow from the conception date of an active cycle, as
 * `{ kind, title, date, taskId }`. `kind` is "scan" or "flush". Two phones derive the same `taskId`.
 */
export function listFollowUps(details) {
  const { cycle, events } = details;
  const conceptionDate = getConceptionDate(details);
  if (!isActiveCycle(cycle) || !conceptionDate) {
    return [];
  }
  const buildFollowUp = (kind, title, day) => ({
    kind,
    title,
    date: addCalendarDays(conceptionDate, day),
    taskId: `${kind}${day}_${conceptionDate}_${cycle.id}`,
  });
  const scans = SCAN_DAYS.map((day) => buildFollowUp('scan', `Day ${day} scan`, day));
  const isFlushed = events.some(({ type, date }) => type === 'embryoFlushed' && date >= conceptionDate);
  const canFlush = cycle.status === 'open' && cycle.method !== 'embryoTransfer' && !isFlushed;
  return canFlush ? [...scans, buildFollowUp('flush', 'Embryo flush', DEFAULT_EMBRYO_AGE_DAYS)] : scans;
}
