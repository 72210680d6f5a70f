import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { toCalendarDate } from '../domain/time/calendar';
import { selectTimeZone } from '../store/session/selectors';

const POLL_INTERVAL_MS = 15_000;
const listeners = new Set();
let stopClock;

function startClock() {
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const timer = setInterval(notifyListeners, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToClock(listener) {
  if (listeners.size === 0) {
    stopClock = startClock();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopClock();
    }
  };
}

/** Returns `getValue(now, timeZone)`, which must be a primitive, and renders again when it changes. */
export function useClock(getValue) {
  const timeZone = useSelector(selectTimeZone);
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now(), timeZone));
}

/** Returns today's date in the stable's time zone. It changes at midnight. */
export function useToday() {
  return useClock(toCalendarDate);
}

/** Returns `{ today, timeZone }`, which the formatters of instants take. */
export function useCalendar() {
  return { today: useToday(), timeZone: useSelector(selectTimeZone) };
}
