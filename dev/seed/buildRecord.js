import { randomUUID } from 'node:crypto';
import { COLLECTIONS } from '../../src/domain/records/collections';

export function createRandomId() {
  return randomUUID().replaceAll('-', '');
}

/** Completes `fields` to a record of `collection`, with schema defaults, an id and the sync fields. */
export function buildRecord(collection, fields) {
  const { id = createRandomId(), version = 1, updatedAt = Date.now(), updatedBy = 'server' } = fields;
  const content = COLLECTIONS[collection].schema.parse(fields);
  return { ...content, id, version, updatedAt, updatedBy, mutationIds: [], deleted: false };
}

export function createRandomEmail() {
  return `${createRandomId().slice(0, 12)}@test.example`;
}
