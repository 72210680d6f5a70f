// A record is `id`, its content fields and the sync fields.
import { z } from 'zod';
import { COLLECTIONS } from './collections';
import { instantSchema, makeList } from './fieldSchemas';

const MUTATION_ID_COUNT = 5;

const syncFieldsSchema = z.object({
  id: z.string(),
  version: z.number(),
  updatedAt: instantSchema,
  updatedBy: z.string(),
  mutationIds: makeList(z.string()),
  deleted: z.boolean(),
});

export function isLiveRecord(record) {
  return Boolean(record) && !record.deleted;
}

export function getContent(record) {
  const { id, version, updatedAt, updatedBy, mutationIds, deleted, ...content } = record;
  return content;
}

function getTombstoneContent(collection, record) {
  const { tombstoneFields } = COLLECTIONS[collection];
  return Object.fromEntries(tombstoneFields.map((field) => [field, record[field] ?? null]));
}

/** Returns `document` as a valid record with its defaults, or null if it is absent or malformed. */
export function parseRecord(collection, document) {
  const syncFields = syncFieldsSchema.safeParse(document).data;
  if (!syncFields) {
    return null;
  }
  const content = syncFields.deleted
    ? getTombstoneContent(collection, document)
    : COLLECTIONS[collection].schema.safeParse(document).data;
  return content ? { ...content, ...syncFields } : null;
}

/** Omits malformed `documents`, so that one cannot break a list. */
export function parseRecords(collection, documents) {
  return documents.map((document) => parseRecord(collection, document)).filter(Boolean);
}

/**
 * Returns the version that follows `previousRecord` (null for a new record) once `changedFields` are written.
 * `changedFields.deleted` makes it a tombstone.
 */
export function buildNextVersion({ collection, id, previousRecord, changedFields, userId, mutationId, now }) {
  const previousContent = isLiveRecord(previousRecord) ? getContent(previousRecord) : {};
  const content = changedFields.deleted
    ? getTombstoneContent(collection, previousRecord)
    : { ...previousContent, ...changedFields };
  return {
    ...content,
    id,
    version: (previousRecord?.version ?? 0) + 1,
    updatedAt: now,
    updatedBy: userId,
    mutationIds: [...(previousRecord?.mutationIds ?? []), mutationId].slice(-MUTATION_ID_COUNT),
    deleted: changedFields.deleted === true,
  };
}
