import { z } from 'zod';
import {
  makeOptionalTextInput,
  makeParsedInput,
  makeRequiredTextInput,
  makeTextInput,
} from '../forms/inputSchemas';
import { dateSchema, makeEnum } from '../records/fieldSchemas';
import { getYear } from '../time/calendar';
import { parseHeight } from './height';
import { formatMicrochip, normaliseMicrochip } from './microchip';
import {
  getDependentHorseFields,
  HORSE_STATUS_LABELS,
  MAX_HORSE_NAME_LENGTH,
  MAX_REGISTRATION_COUNT,
  SEX_LABELS,
} from './schema';
import { parseTags } from './tags';

export const REGISTRATION_BODIES = ['UELN', 'FEI', 'Passport', 'Studbook'];

const MIN_BIRTH_YEAR = 1900;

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
export function createHorseFormSchema(today) {
  return z
    .object({
      name: makeRequiredTextInput(MAX_HORSE_NAME_LENGTH, 'Enter the horse’s name.'),
      sex: makeEnum(SEX_LABELS, 'Choose mare, stallion or gelding.'),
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
      sireName: makeOptionalTextInput(MAX_HORSE_NAME_LENGTH),
      damName: makeOptionalTextInput(MAX_HORSE_NAME_LENGTH),
      damsireName: makeOptionalTextInput(MAX_HORSE_NAME_LENGTH),
      tags: makeParsedInput(parseTags).transform((tags) => tags ?? []),
    })
    .transform((fields) => ({ ...fields, ...getDependentHorseFields(fields) }));
}

/** Returns the initial values of Horse Edit. `horse` is empty or partial for a new horse. */
export function toHorseFormValues(horse) {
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
    sireName: horse.sireName ?? '',
    damName: horse.damName ?? '',
    damsireName: horse.damsireName ?? '',
    tags: (horse.tags ?? []).join(', '),
  };
}
