import { z } from 'zod';
import { flagSchema, idSchema, instantSchema, optionalIdSchema } from '../records/fieldSchemas';

export const noteSchema = z.object({
  horseId: idSchema,
  authorId: idSchema,
  text: z.string(),
  mediaId: optionalIdSchema,
  pinned: flagSchema,
  // Only a pinned note can be an alert.
  isAlert: flagSchema,
  createdAt: instantSchema,
});
