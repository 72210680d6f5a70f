const USUAL_MICROCHIP_PATTERN = /^(\d{15}|\d{9}|[A-Z0-9]{10})$/;

export function normaliseMicrochip(text) {
  return text.replace(/[\s.\-‐–*]/g, '').toUpperCase();
}

export function formatMicrochip(microchip) {
  return microchip.replace(/(.{3})(?=.)/g, '$1 ');
}

/** Returns a warning if `text` duplicates the chip of one of `otherHorses` or has an unusual length. */
export function getMicrochipWarning(text, otherHorses) {
  const microchip = normaliseMicrochip(text);
  if (microchip === '') {
    return null;
  }
  const duplicateHorse = otherHorses.find((horse) => horse.microchip === microchip);
  if (duplicateHorse) {
    return `${duplicateHorse.name} already has this number.`;
  }
  return USUAL_MICROCHIP_PATTERN.test(microchip) ? null : 'Most microchips have 15 digits. Check this one.';
}

/** A UELN of 15 digits is grouped like a microchip. Any other number keeps the form in which it was typed. */
export function formatRegistrationNumber(number) {
  return /^\d{15}$/.test(number) ? formatMicrochip(number) : number;
}
