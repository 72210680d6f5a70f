import { z } from 'zod';
import { flagSchema, idSchema, instantSchema, makeList, optionalIdSchema } from '../records/fieldSchemas';

export const messageSchema = z.object({
  // "stable" or "horse:{horseId}". `horseId` is null in the stable channel.
  channel: z.string(),
  horseId: optionalIdSchema,
  authorId: idSchema,
  text: z.string(),
  mediaId: optionalIdSchema,
  mentionedUserIds: makeList(idSchema),
  createdAt: instantSchema,
});

/** The latest message of a channel. The document id is the channel. */
export const channelSchema = z.object({
  horseId: optionalIdSchema,
  messageId: idSchema,
  authorId: idSchema,
  previewText: z.string(),
  hasPhoto: flagSchema,
  lastMessageAt: instantSchema,
});
