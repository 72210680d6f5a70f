import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import { sortByKey } from '../arrays';

const GROUP_BY_TIME_ZONE = new Map([
  ...zoneGroups.flatMap((zoneGroup) => zoneGroup.group.map((alias) => [alias, zoneGroup])),
  ...zoneGroups.map((zoneGroup) => [zoneGroup.name, zoneGroup]),
]);

export function isTimeZone(timeZone) {
  return timeZone === 'UTC' || GROUP_BY_TIME_ZONE.has(timeZone);
}

/** Returns the city of an IANA `timeZone`: "New York" for "America/New_York". */
export function formatTimeZone(timeZone) {
  return timeZone.split('/').at(-1).replaceAll('_', ' ');
}

function buildTimeZoneOption(timeZone) {
  const zoneGroup = GROUP_BY_TIME_ZONE.get(timeZone);
  return {
    value: timeZone,
    label: formatTimeZone(timeZone),
    description: zoneGroup && `${zoneGroup.countryName} · ${zoneGroup.alternativeName}`,
    keywords: zoneGroup && [...zoneGroup.mainCities, ...zoneGroup.group],
  };
}

/** Returns the option of `currentTimeZone`, which can be an alias, and then one per other canonical zone. */
export function listTimeZoneOptions(currentTimeZone) {
  const canonicalTimeZones = sortByKey(['UTC', ...zoneGroups.map(({ name }) => name)], formatTimeZone);
  return [...new Set([currentTimeZone, ...canonicalTimeZones])].filter(isTimeZone).map(buildTimeZoneOption);
}
