import { addCleanup } from './setup/cleanup';

/** Makes the phone's clock run on from `isoTime` until the test ends. */
export function setPhoneTime(isoTime) {
  const offsetMs = Date.parse(isoTime) - new Date().getTime();
  const spy = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
  addCleanup(() => spy.mockRestore());
}
