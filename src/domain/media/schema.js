import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  makeOptional,
  optionalIdSchema,
  optionalTextSchema,
} from '../records/fieldSchemas';

export const mediaSchema = z.object({
  kind: z.enum(['photo', 'video']),
  // "horse:{horseId}", "listing:{listingId}" or "stable". `horseId` is set only for the first.
  scope: z.string(),
  horseId: optionalIdSchema,
  authorId: idSchema,
  remoteId: optionalTextSchema,
  thumbnailRemoteId: optionalTextSchema,
  width: z.int(),
  height: z.int(),
  durationSec: makeOptional(z.number()),
  uploadState: z.enum(['pending', 'uploaded', 'failed']).default('pending'),
  createdAt: instantSchema,
});
