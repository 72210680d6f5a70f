// Building blocks of form schemas, which turn typed text into record fields.
import { z } from 'zod';
import { formatInteger } from '../text/format';
import { toDialString } from '../text/phoneNumbers';

export function makeTextInput(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${formatInteger(maxLength)} characters or fewer.`);
}

export function makeRequiredTextInput(maxLength, emptyMessage) {
  return makeTextInput(maxLength).min(1, emptyMessage);
}

/** Blank input becomes null. */
export function makeOptionalTextInput(maxLength) {
  return makeTextInput(maxLength).transform((text) => text || null);
}

/** Blank input becomes null. Other input goes to `parseText`, which returns `{ value }` or `{ error }`. */
export function makeParsedInput(parseText) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const { value = null, error } = text === '' ? {} : parseText(text);
      if (error) {
        context.addIssue({ code: 'custom', message: error });
      }
      return value;
    });
}

export const emailInputSchema = makeRequiredTextInput(254, 'Enter an email address.')
  .toLowerCase()
  .pipe(z.email('That doesn’t look like an email address.'));

export const phoneInputSchema = makeOptionalTextInput(40).refine(
  (phone) => phone === null || toDialString(phone).length >= 3,
  'That doesn’t look like a phone number.',
);

/** Converts `labels`, a map of value to label, to the options of a select field. */
export function toOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
