import { formatCount, joinDetails } from '../text/format';
import { formatDate } from '../time/format';
import { listFollowUps } from './gestation';
import { formatParentage } from './parentage';
import { BREEDING_EVENT_LABELS, BREEDING_METHOD_LABELS } from './schema';

/** Returns "By Gatsby · AI", or "Recipient · Emerald out of Bella" after a transfer. */
export function formatMating(cycle, parentage) {
  return cycle.method === 'embryoTransfer'
    ? joinDetails(['Recipient', formatParentage(parentage)])
    : joinDetails([parentage.sireName && `By ${parentage.sireName}`, BREEDING_METHOD_LABELS[cycle.method]]);
}

/** Returns the next scan of the cycle in `details`, or else the last thing that happened in it. */
export function formatCycleStage(details, today) {
  const { cycle, events } = details;
  const nextScan = listFollowUps(details).find(({ kind, date }) => kind === 'scan' && date >= today);
  if (nextScan && events[0].type !== 'embryoFlushed') {
    return `${nextScan.title} on ${formatDate(nextScan.date, 'd MMMM')}`;
  }
  if (events.length > 0) {
    return `${BREEDING_EVENT_LABELS[events[0].type]} on ${formatDate(events[0].date)}`;
  }
  return `${cycle.startDate > today ? 'Starts' : 'Started'} on ${formatDate(cycle.startDate)}`;
}

/** Returns "In 24 days · day 316" for a result of `getGestation`. */
export function formatFoalingCountdown({ remainingDays, dayCount }) {
  const daysText = formatCount(Math.abs(remainingDays), 'day');
  const dueText = remainingDays > 0 ? `In ${daysText}` : `${daysText} past her date`;
  return joinDetails([remainingDays === 0 ? 'Today' : dueText, `day ${dayCount}`]);
}
