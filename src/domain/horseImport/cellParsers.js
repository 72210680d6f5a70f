// A parser takes the text of a cell and the import context. It returns { fields }, { error }, or
// { question: { id, prompt, options } }, whose answer then arrives in `context.answers[id]`.
import { toOptions } from '../forms/inputSchemas';
import { REGISTRATION_BODIES } from '../horses/formSchema';
import { parseHeight } from '../horses/height';
import { normaliseMicrochip } from '../horses/microchip';
import { HORSE_STATUS_LABELS, MAX_HORSE_NAME_LENGTH, SEX_LABELS } from '../horses/schema';
import { parseTags } from '../horses/tags';
import { ANCESTOR_PATHS } from '../pedigree/tree';
import { toSearchKey } from '../text/search';
import { parseBirth } from './birthDates';
import { FLAG_BY_WORD, STATUS_BY_WORD } from './vocabulary';

const SKIP_ANSWER = 'skip';
const MAX_NUMBER_LENGTH = 40;
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?e\+?\d\d$|^\d{3,6}0{9,}$/i;

function checkLength(text, maxLength, fields) {
  return text.length > maxLength ? { error: `This is longer than ${maxLength} characters.` } : { fields };
}

function createTextParser(field) {
  return (text) => checkLength(text, MAX_HORSE_NAME_LENGTH, { [field]: text.replace(/\s+/g, ' ') });
}

/** Adapts `parseText`, which returns `{ value }` or `{ error }`. */
function createValueParser(field, parseText) {
  return (text) => {
    const { value, error } = parseText(text);
    return error ? { error } : { fields: { [field]: value } };
  };
}

function parseWord({ text, field, vocabulary, labels, answers }) {
  const word = toSearchKey(text);
  const id = `${field}:${word}`;
  const value = vocabulary.get(word) ?? answers[id];
  if (value === undefined) {
    const options = [...toOptions(labels), { value: SKIP_ANSWER, label: 'Leave these rows out' }];
    return { question: { id, prompt: `Which ${field} is “${text}”?`, options } };
  }
  return value === SKIP_ANSWER
    ? { error: `You chose to leave out “${text}”.` }
    : { fields: { [field]: value } };
}

/** Undoes what spreadsheets do to keep a number as text, and rejects one whose digits they dropped. */
function readIdentifier(text) {
  const identifier = text.replace(/^'|^="(.*)"$/, '$1').replace(/^(\d{9,}|\d+(,\d{3}){3,})[.,]0{1,2}$/, '$1');
  return ROUNDED_NUMBER_PATTERN.test(identifier)
    ? {
        error: `${text} was damaged by the spreadsheet. Format the column as text and type the number again.`,
      }
    : { identifier };
}

function parseMicrochip(text, { answers }) {
  const { identifier, error } = readIdentifier(text);
  if (error) {
    return { error };
  }
  const microchip = normaliseMicrochip(identifier.replace(/[,'’](?=\d{3}(\D|$))/g, ''));
  if (!/^\d{14}$/.test(microchip)) {
    return checkLength(microchip, MAX_NUMBER_LENGTH, { microchip: microchip || null });
  }
  if (answers.microchipPrefix === undefined) {
    const prompt = `Microchip ${microchip} has 14 digits, not 15. Did the spreadsheet drop a leading zero?`;
    const options = [
      { value: '0', label: 'Yes, add the zero' },
      { value: '', label: 'No, keep it' },
    ];
    return { question: { id: 'microchipPrefix', prompt, options } };
  }
  return { fields: { microchip: answers.microchipPrefix + microchip } };
}

function createRegistrationParser(body) {
  return (text) => {
    const { identifier, error } = readIdentifier(text);
    return error
      ? { error }
      : checkLength(identifier, MAX_NUMBER_LENGTH, { registrationNumbers: [{ body, number: identifier }] });
  };
}

/** Reads the export's format: one "Body: number" per line. */
function parseRegistrations(text) {
  const matches = text.split('\n').map((line) => /^(.{1,40}?): (.{1,40})$/.exec(line.trim()));
  return matches.every(Boolean)
    ? { fields: { registrationNumbers: matches.map(([, body, number]) => ({ body, number })) } }
    : { error: 'Write one per line, such as “FEI: 104PV85”.' };
}

function parseShortPedigree(text, { answers }) {
  const names = text.split(/\s[x/]\s|\s?×\s?/i);
  if (names.length !== 2 || names.some((name) => name.length > MAX_HORSE_NAME_LENGTH)) {
    return { error: `“${text}” isn’t two names, such as “Cardento × Voltaire”.` };
  }
  if (answers.shortPedigree === undefined) {
    const options = [
      { value: 'ds', label: 'Damsire' },
      { value: 'd', label: 'Dam' },
    ];
    return { question: { id: 'shortPedigree', prompt: `In “${text}”, who is ${names[1]}?`, options } };
  }
  return { fields: { s: names[0], [answers.shortPedigree]: names[1] } };
}

function parseFlag(text) {
  const value = FLAG_BY_WORD.get(toSearchKey(text));
  return value ? { value: value === 'yes' } : { error: `Write Yes or No in place of “${text}”.` };
}

export const TEXT_FIELDS = ['name', 'breed', 'colour', 'stallName', ...ANCESTOR_PATHS];

export const PARSER_BY_FIELD = {
  ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, createTextParser(field)])),
  ...Object.fromEntries(REGISTRATION_BODIES.map((body) => [body, createRegistrationParser(body)])),
  sex: (text, { answers, sexVocabulary }) =>
    parseWord({ text, field: 'sex', vocabulary: sexVocabulary, labels: SEX_LABELS, answers }),
  status: (text, { answers }) =>
    parseWord({ text, field: 'status', vocabulary: STATUS_BY_WORD, labels: HORSE_STATUS_LABELS, answers }),
  dateOfBirth: parseBirth,
  birthYear: parseBirth,
  heightCm: createValueParser('heightCm', parseHeight),
  microchip: parseMicrochip,
  registrationNumbers: parseRegistrations,
  breedingOnly: createValueParser('breedingOnly', parseFlag),
  tags: createValueParser('tags', parseTags),
  shortPedigree: parseShortPedigree,
};
