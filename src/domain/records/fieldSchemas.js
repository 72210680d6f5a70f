// Building blocks of record schemas. A record schema supplies the defaults of a new record and
// validates each document that is read. Limits on user input belong in form schemas and the rules.
import { z } from 'zod';

// Firestore reserves ids of the form __name__.
export const idSchema = z.string().regex(/^(?!__.*__$)[\w:-]{1,128}$/);
export const dateSchema = z.iso.date();
export const instantSchema = z.number();
export const flagSchema = z.boolean().default(false);

export function makeOptional(schema) {
  return schema.nullable().default(null);
}

/** Returns an enum of the keys of `labels`. */
export function makeEnum(labels, errorMessage) {
  return z.enum(Object.keys(labels), errorMessage);
}

/** The rules cannot check list elements, so an element that fails `elementSchema` is omitted on read. */
export function makeList(elementSchema) {
  return z
    .array(elementSchema.catch(null))
    .transform((elements) => elements.filter((element) => element !== null))
    .default(() => []);
}

export const optionalIdSchema = makeOptional(idSchema);
export const optionalTextSchema = makeOptional(z.string());
