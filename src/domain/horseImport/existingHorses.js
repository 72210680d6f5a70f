import { groupByKey } from '../arrays';
import { getBirthYear } from '../horses/age';
import { toSearchKey } from '../text/search';

// Different horses share names, so a name matches only while none of these values differs.
const IDENTITY_GETTERS = [
  (horse) => horse.microchip,
  (horse) => getBirthYear(horse),
  (horse) => (horse.sex === 'mare' ? 'female' : 'male'),
  (horse) => horse.sireName && toSearchKey(horse.sireName),
  (horse) => horse.damName && toSearchKey(horse.damName),
];

function isCompatible(horse, otherHorse) {
  return IDENTITY_GETTERS.every(
    (getIdentityValue) =>
      !getIdentityValue(horse) ||
      !getIdentityValue(otherHorse) ||
      getIdentityValue(horse) === getIdentityValue(otherHorse),
  );
}

/** Splits the `importedHorses` into `newHorses` and `existingHorses`, which `stableHorses` already has. */
export function separateExistingHorses(importedHorses, stableHorses) {
  const microchips = new Set(stableHorses.map(({ microchip }) => microchip).filter(Boolean));
  const horsesByName = groupByKey(stableHorses, ({ name }) => toSearchKey(name));

  function isExisting(horse) {
    const sameNameHorses = horsesByName.get(toSearchKey(horse.name)) ?? [];
    return (
      microchips.has(horse.microchip) || sameNameHorses.some((otherHorse) => isCompatible(horse, otherHorse))
    );
  }

  const groups = groupByKey(importedHorses, isExisting);
  return { newHorses: groups.get(false) ?? [], existingHorses: groups.get(true) ?? [] };
}
