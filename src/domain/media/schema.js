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

/** The `mediaDrafts` value of a form, which is not user input (see drafts.js). */
export const mediaDraftsSchema = z.array(z.looseObject({ id: z.string() }));

export const MEDIA_KIND_LABELS = { photo: 'Photo', video: 'Video' };

/** Returns "Photo 2" for the second item of a list. */
export function formatMediaLabel({ kind }, index) {
  return `${MEDIA_KIND_LABELS[kind]} ${index + 1}`;
}
