import { toInstant } from './calendar';
import { isTimeZone, listTimeZoneOptions } from './timeZones';

test('every offered time zone is known to the polyfill', () => {
  const isConvertible = (timeZone) => Number.isFinite(toInstant('2027-01-09', '07:00', timeZone));

  expect(listTimeZoneOptions('UTC').filter(({ value }) => !isConvertible(value))).toEqual([]);
});

test('isTimeZone accepts an alias that phones report', () => {
  expect(isTimeZone('Asia/Calcutta')).toBe(true);
});

test('listTimeZoneOptions lists the current time zone first', () => {
  expect(listTimeZoneOptions('Europe/London')[0].value).toBe('Europe/London');
});
