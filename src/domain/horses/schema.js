import { z } from 'zod';
import {
  dateSchema,
  flagSchema,
  idSchema,
  makeEnum,
  makeList,
  makeOptional,
  optionalIdSchema,
  optionalTextSchema,
} from '../records/fieldSchemas';

export const SEX_LABELS = { mare: 'Mare', stallion: 'Stallion', gelding: 'Gelding' };
export const HORSE_STATUS_LABELS = {
  active: 'Active',
  forSale: 'For sale',
  sold: 'Sold',
  retired: 'Retired',
};

export const MIN_BIRTH_YEAR = 1900;
export const MAX_HORSE_NAME_LENGTH = 60;
export const MAX_PHOTO_COUNT = 50;
export const MAX_TAG_COUNT = 30;
export const MAX_REGISTRATION_COUNT = 20;

export const horseSchema = z.object({
  name: z.string().min(1),
  sex: makeEnum(SEX_LABELS),
  status: makeEnum(HORSE_STATUS_LABELS).default('active'),
  breedingOnly: flagSchema,
  dateOfBirth: makeOptional(dateSchema),
  // Set only when `dateOfBirth` is unknown.
  birthYear: makeOptional(z.int()),
  breed: optionalTextSchema,
  colour: optionalTextSchema,
  heightCm: makeOptional(z.number()),
  stallName: optionalTextSchema,
  microchip: optionalTextSchema,
  registrationNumbers: makeList(z.object({ body: z.string(), number: z.string() })),
  sireName: optionalTextSchema,
  damName: optionalTextSchema,
  damsireName: optionalTextSchema,
  sireId: optionalIdSchema,
  damId: optionalIdSchema,
  ancestorNames: z.record(z.string(), z.string().catch('')).default(() => ({})),
  tags: makeList(z.string()),
  photoIds: makeList(idSchema),
});

/** Returns the fields that must be reset for `horse` to be consistent. */
export function getDependentHorseFields(horse) {
  return {
    ...(horse.breedingOnly && horse.sex !== 'mare' && { breedingOnly: false }),
    ...(horse.dateOfBirth && horse.birthYear && { birthYear: null }),
  };
}
