import { toClockTime } from '../time/calendar';
import { FEED_SLOTS } from './schema';

const END_TIME_BY_SLOT = { morning: '11:00', midday: '15:00', evening: '20:00', night: '24:00' };

export function getCurrentSlot(instant, timeZone) {
  const clockTime = toClockTime(instant, timeZone);
  return FEED_SLOTS.find((slot) => clockTime < END_TIME_BY_SLOT[slot]);
}

export function listEarlierSlots(slot) {
  return FEED_SLOTS.slice(0, FEED_SLOTS.indexOf(slot));
}
