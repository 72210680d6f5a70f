import { addCleanup } from './setup/cleanup';

/** Makes the phone's clock run `offsetMs` ahead until the test ends. */
export function shiftPhoneClock(offsetMs) {
  const spy = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
  addCleanup(() => spy.mockRestore());
}

export function setPhoneTime(isoTime) {
  shiftPhoneClock(Date.parse(isoTime) - new Date().getTime());
}
