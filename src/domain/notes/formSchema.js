import { z } from 'zod';
import { makeRequiredTextInput } from '../forms/inputSchemas';
import { mediaDraftsSchema } from '../media/schema';
import { getDependentNoteFields } from './notes';

const MAX_NOTE_LENGTH = 4000;

export const noteFormSchema = z
  .object({
    text: makeRequiredTextInput(MAX_NOTE_LENGTH, 'Write your note.'),
    pinned: z.boolean(),
    isAlert: z.boolean(),
    mediaIds: z.array(z.string()).max(1, 'A note can have one photo.'),
    mediaDrafts: mediaDraftsSchema,
  })
  .transform(({ mediaIds, ...fields }) => ({
    ...fields,
    ...getDependentNoteFields(fields),
    mediaId: mediaIds[0] ?? null,
  }));

export function toNoteFormValues(note) {
  return {
    text: note.text ?? '',
    pinned: note.pinned ?? false,
    isAlert: note.isAlert ?? false,
    mediaIds: note.mediaId ? [note.mediaId] : [],
    mediaDrafts: [],
  };
}
