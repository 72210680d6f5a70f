const CM_PER_INCH = 2.54;
const INCHES_PER_HAND = 4;
const MIN_HEIGHT_CM = 40;
const MAX_HEIGHT_CM = 230;
const HEIGHT_PATTERN = /^(\d{1,3})(?:[.,](\d{1,2}))?\s*(hh|h|hands?|cm|m)?\.?$/i;

/** Without a unit the magnitude decides: the plausible ranges of metres, hands and cm do not overlap. */
function inferUnit(wholePart) {
  if (wholePart < 3) {
    return 'm';
  }
  return wholePart < 25 ? 'hh' : 'cm';
}

function checkRange(heightCm, text) {
  return heightCm >= MIN_HEIGHT_CM && heightCm <= MAX_HEIGHT_CM
    ? { value: Math.round(heightCm) }
    : { error: `${text} isn’t a possible height. Use ${MIN_HEIGHT_CM} to ${MAX_HEIGHT_CM} cm.` };
}

/** Parses `text` in hands, centimetres or metres. Returns `{ value }` in centimetres, or `{ error }`. */
export function parseHeight(text) {
  const match = HEIGHT_PATTERN.exec(text.trim().replace(/^(\d)m(\d\d)$/i, '$1.$2m'));
  if (!match) {
    return { error: 'Enter a height such as 16.2 hh or 168 cm.' };
  }
  const [, wholeDigits, fractionDigits = '0', typedUnit] = match;
  const unit = typedUnit?.toLowerCase() ?? inferUnit(Number(wholeDigits));
  if (!unit.startsWith('h')) {
    return checkRange(Number(`${wholeDigits}.${fractionDigits}`) * (unit === 'm' ? 100 : 1), text);
  }
  // A spreadsheet pads 16.2 to 16.20.
  if (!/^[0-3]0?$/.test(fractionDigits)) {
    return { error: `${text} isn’t a possible height: a hand has 4 inches, so it ends in .0 to .3.` };
  }
  const inchCount = Number(wholeDigits) * INCHES_PER_HAND + Number(fractionDigits[0]);
  return checkRange(inchCount * CM_PER_INCH, text);
}

export function formatHands(heightCm) {
  const inchCount = Math.round(heightCm / CM_PER_INCH);
  return `${Math.floor(inchCount / INCHES_PER_HAND)}.${inchCount % INCHES_PER_HAND} hh`;
}

export function formatHeight(heightCm) {
  return `${formatHands(heightCm)} (${heightCm} cm)`;
}
