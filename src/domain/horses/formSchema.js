import { z } from 'zod';
import {
  makeOptionalTextInput,
  makeParsedInput,
  makeRequiredTextInput,
  makeTextInput,
} from '../forms/inputSchemas';
import { mediaDraftsSchema } from '../media/schema';
import { ancestorNameSchema } from '../pedigree/formSchema';
import { dateSchema, makeEnum, optionalIdSchema } from '../records/fieldSchemas';
import { tackRowSchema, toTackRow } from '../tack/formSchema';
import { getYear } from '../time/calendar';
import { parseHeight } from './height';
import { formatMicrochip, normaliseMicrochip } from './microchip';
import {
  getDependentHorseFields,
  HORSE_STATUS_LABELS,
  MAX_HORSE_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_REGISTRATION_COUNT,
  MIN_BIRTH_YEAR,
  SEX_LABELS,
} from './schema';
import { parseTags } from './tags';

export const REGISTRATION_BODIES = ['UELN', 'FEI', 'Passport', 'Studbook'];
export const PHOTO_LIMIT_MESSAGE = `A horse can have up to ${MAX_PHOTO_COUNT} photos.`;

const ACTIVE_CYCLE_MESSAGE = 'This mare has an active breeding cycle. Close it before you change her sex.';

function parseBirthYear(text, today) {
  const year = Number(text);
  const isValid = /^\d{4}$/.test(text) && year >= MIN_BIRTH_YEAR && year <= getYear(today);
  return isValid ? { value: year } : { error: `Enter a year from ${MIN_BIRTH_YEAR} to ${getYear(today)}.` };
}

const registrationsSchema = z
  .array(
    z
      .object({ body: makeTextInput(40), number: makeTextInput(40) })
      .refine(({ body, number }) => body !== '' || number === '', {
        path: ['body'],
        message: 'Say who issued this number.',
      }),
  )
  .max(MAX_REGISTRATION_COUNT, `A horse can have up to ${MAX_REGISTRATION_COUNT} registrations.`)
  .transform((registrations) => registrations.filter(({ number }) => number !== ''));

/** Returns the schema that turns the values of Horse Edit into horse fields. `today` bounds the birth. */
export function createHorseFormSchema(today, { hasActiveCycle } = {}) {
  return z
    .object({
      name: makeRequiredTextInput(MAX_HORSE_NAME_LENGTH, 'Enter the horse’s name.'),
      sex: makeEnum(SEX_LABELS, 'Choose mare, stallion or gelding.').refine(
        (sex) => sex === 'mare' || !hasActiveCycle,
        ACTIVE_CYCLE_MESSAGE,
      ),
      status: makeEnum(HORSE_STATUS_LABELS),
      breedingOnly: z.boolean(),
      dateOfBirth: dateSchema
        .refine((date) => date <= today, 'The date of birth can’t be in the future.')
        .refine((date) => getYear(date) >= MIN_BIRTH_YEAR, `Choose a date from ${MIN_BIRTH_YEAR} on.`)
        .nullable(),
      birthYear: makeParsedInput((text) => parseBirthYear(text, today)),
      breed: makeOptionalTextInput(60),
      colour: makeOptionalTextInput(60),
      heightCm: makeParsedInput(parseHeight),
      stallName: makeOptionalTextInput(60),
      microchip: z.string().transform(normaliseMicrochip).pipe(makeOptionalTextInput(40)),
      registrationNumbers: registrationsSchema,
      sireName: ancestorNameSchema,
      damName: ancestorNameSchema,
      damsireName: ancestorNameSchema,
      sireId: optionalIdSchema,
      damId: optionalIdSchema,
      ancestorNames: z.record(z.string(), z.string()),
      tags: makeParsedInput(parseTags).transform((tags) => tags ?? []),
      photoIds: z.array(z.string()).max(MAX_PHOTO_COUNT, PHOTO_LIMIT_MESSAGE),
      mediaDrafts: mediaDraftsSchema,
      tackRows: z.array(tackRowSchema),
    })
    .transform((fields) => ({ ...fields, ...getDependentHorseFields(fields) }));
}

export function toPedigreeFormValues(horse) {
  return {
    sireName: horse.sireName ?? '',
    damName: horse.damName ?? '',
    damsireName: horse.damsireName ?? '',
    sireId: horse.sireId ?? null,
    damId: horse.damId ?? null,
    ancestorNames: horse.ancestorNames ?? {},
  };
}

/** Returns the initial values of Horse Edit. `horse` is empty or partial for a new horse. */
export function toHorseFormValues(horse, tackItems = []) {
  return {
    name: horse.name ?? '',
    sex: horse.sex ?? null,
    status: horse.status ?? 'active',
    breedingOnly: horse.breedingOnly ?? false,
    dateOfBirth: horse.dateOfBirth ?? null,
    birthYear: String(horse.birthYear ?? ''),
    breed: horse.breed ?? '',
    colour: horse.colour ?? '',
    heightCm: horse.heightCm ? `${horse.heightCm} cm` : '',
    stallName: horse.stallName ?? '',
    microchip: formatMicrochip(horse.microchip ?? ''),
    registrationNumbers: horse.registrationNumbers ?? [],
    ...toPedigreeFormValues(horse),
    tags: (horse.tags ?? []).join(', '),
    photoIds: horse.photoIds ?? [],
    mediaDrafts: [],
    tackRows: tackItems.map(toTackRow),
  };
}
