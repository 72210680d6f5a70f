import { getDependentHorseFields, horseSchema, MAX_REGISTRATION_COUNT } from '../horses/schema';
import { buildNameFields } from '../pedigree/tree';
import { PARSER_BY_FIELD, TEXT_FIELDS } from './cellParsers';

const REQUIRED_FIELDS = ['name', 'sex'];
const PLACEHOLDER_PATTERN = /^([-–—?.]*|#?n\/?a|null)$/i;
const PLACEHOLDER_WORD_PATTERN = /^(nan|none|unknown|not known|tb[acd])$/i;
const FORMULA_ERROR_PATTERN = /^#(ref!|value!|name\?|div\/0!|num!|#+)$/i;

/** In a text field a word is kept, because a dam can be called "Nan". */
function isBlank(field, text) {
  return (
    PLACEHOLDER_PATTERN.test(text) || (!TEXT_FIELDS.includes(field) && PLACEHOLDER_WORD_PATTERN.test(text))
  );
}

function parseCell(field, text, context) {
  if (isBlank(field, text)) {
    return REQUIRED_FIELDS.includes(field) ? { error: `The ${field} is missing.` } : { fields: {} };
  }
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return { error: `The spreadsheet shows the error ${text} here.` };
  }
  return PARSER_BY_FIELD[field](text, context);
}

function buildHorse(fieldsList) {
  const fields = Object.assign({}, ...fieldsList);
  return horseSchema.parse({
    ...fields,
    ...getDependentHorseFields(fields),
    ...buildNameFields((path) => fields[path] ?? null),
    registrationNumbers: fieldsList.flatMap(({ registrationNumbers = [] }) => registrationNumbers),
  });
}

/** Returns `{ horse, errors, questions }` for the `cells` of one row. `horse` is null unless both lists are empty. */
export function parseRow(cells, context) {
  const { columnFields } = context;
  if (cells.slice(columnFields.length).some(Boolean)) {
    const message =
      'This row has more cells than there are headings. Put quotation marks around text with a comma.';
    return { horse: null, errors: [{ field: null, message }], questions: [] };
  }

  const results = columnFields.flatMap((field, index) =>
    field ? [{ field, ...parseCell(field, cells[index] ?? '', context) }] : [],
  );
  const errors = results.filter(({ error }) => error).map(({ field, error }) => ({ field, message: error }));
  const questions = results
    .filter(({ question }) => question)
    .map(({ field, question }) => ({ field, ...question }));
  const horse =
    errors.length + questions.length === 0 ? buildHorse(results.map(({ fields }) => fields)) : null;
  if (horse?.registrationNumbers.length > MAX_REGISTRATION_COUNT) {
    const message = `A horse can have up to ${MAX_REGISTRATION_COUNT} registrations.`;
    return { horse: null, errors: [{ field: 'registrationNumbers', message }], questions };
  }
  return { horse, errors, questions };
}

export function listMissingFields(columnFields) {
  return REQUIRED_FIELDS.filter((field) => !columnFields.includes(field));
}
