import { toClockTime } from './calendar';

export function getGreeting(instant, timeZone) {
  const clockTime = toClockTime(instant, timeZone);
  if (clockTime < '12:00') {
    return 'Morning';
  }
  return clockTime < '17:00' ? 'Afternoon' : 'Evening';
}
