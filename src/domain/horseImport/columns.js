import { sortByKey } from '../arrays';
import { ANCESTOR_PATHS, formatPathLabel } from '../pedigree/tree';
import { foldText } from '../text/search';

export const MAX_TITLE_ROW_COUNT = 30;

const ANCESTOR_HEADINGS = {
  s: ['father', 'sire name', 'vater', 'vader', 'pere'],
  d: ['mother', 'dam name', 'mutter', 'moeder', 'mere'],
  ds: ['dam’s sire', 'sire of dam', 'broodmare sire', 'damsire name', 'maternal grandsire', 'muttervater'],
};

/** The fields that a column can fill, with their label and their other usual headings, best match first. */
export const IMPORT_FIELDS = {
  name: {
    label: 'Name',
    headings: [
      'horse',
      'horse name',
      'horse’s name',
      'name of horse',
      'registered name',
      'show name',
      'horses',
      'naam',
      'paard',
      'pferd',
      'nom',
    ],
  },
  sex: { label: 'Sex', headings: ['gender', 'geslacht', 'geschlecht', 'sexe'] },
  dateOfBirth: {
    label: 'Date of birth',
    headings: [
      'dob',
      'born',
      'birth date',
      'birthday',
      'foaled',
      'date foaled',
      'foaling date',
      'geboortedatum',
      'geburtsdatum',
    ],
  },
  birthYear: { label: 'Year of birth', headings: ['birth year', 'yob', 'year born', 'year foaled', 'year'] },
  breed: { label: 'Breed', headings: ['ras', 'rasse'] },
  colour: {
    label: 'Colour',
    headings: ['color', 'coat', 'coat colour', 'coat color', 'kleur', 'farbe', 'robe'],
  },
  heightCm: {
    label: 'Height',
    headings: ['height cm', 'height in cm', 'height hh', 'hands', 'hh', 'stokmaat', 'stockmass'],
  },
  microchip: { label: 'Microchip', headings: ['chip', 'transponder', 'chipnummer'] },
  UELN: { label: 'UELN', headings: ['life number', 'levensnummer', 'lebensnummer'] },
  FEI: { label: 'FEI', headings: [] },
  Passport: { label: 'Passport', headings: [] },
  Studbook: { label: 'Studbook', headings: ['registration number', 'reg no'] },
  registrationNumbers: { label: 'Registrations', headings: [] },
  status: { label: 'Status', headings: [] },
  breedingOnly: { label: 'Breeding only', headings: [] },
  stallName: { label: 'Stall', headings: ['box', 'stall name'] },
  tags: { label: 'Tags', headings: ['tag', 'labels', 'group'] },
  shortPedigree: { label: 'Breeding', headings: ['pedigree', 'bloodlines'] },
  ...Object.fromEntries(
    ANCESTOR_PATHS.map((path) => [
      path,
      { label: formatPathLabel(path), headings: ANCESTOR_HEADINGS[path] ?? [] },
    ]),
  ),
};

/** "Chip no.", "CHIP #" and "Chip number (15 digits)" have the same key. */
function toHeadingKey(heading) {
  return foldText(heading)
    .replace(/[([].*[)\]]/s, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/ (no|nr|number|id) ?$/, '')
    .replaceAll(' ', '');
}

const HEADING_KEYS_BY_FIELD = Object.entries(IMPORT_FIELDS).map(([field, { label, headings }]) => [
  field,
  [label, ...headings].map(toHeadingKey),
]);

/** Returns the field of each of `headings`, or null. Of two columns for one field, the better match wins. */
export function matchColumns(headings) {
  const headingKeys = headings.map(toHeadingKey);
  const fields = headings.map(() => null);
  for (const [field, keys] of HEADING_KEYS_BY_FIELD) {
    const matchingKey = keys.find((key) => headingKeys.includes(key));
    if (matchingKey) {
      fields[headingKeys.indexOf(matchingKey)] = field;
    }
  }
  return fields;
}

export function countMatchedColumns(row) {
  return matchColumns(row.cells).filter(Boolean).length;
}

/** Returns the top row with the most known headings, or the first that has several cells if none is known. */
export function findHeaderRow(rows) {
  const hasSeveralCells = (row) => row.cells.filter(Boolean).length > 1;
  return sortByKey(
    rows.slice(0, MAX_TITLE_ROW_COUNT),
    (row) => -(countMatchedColumns(row) + (hasSeveralCells(row) ? 1.5 : 0)),
  )[0];
}

/** Returns `fields` with `field` at `columnIndex`, and in no other column. */
export function assignColumn(fields, columnIndex, field) {
  const remainingFields = fields.map((otherField) => (otherField === field ? null : otherField));
  return remainingFields.map((otherField, index) => (index === columnIndex ? field : otherField));
}
