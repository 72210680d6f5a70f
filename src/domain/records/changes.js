// A change is { collection, id, baseVersion, baseRecord, changedFields }. `baseRecord` is the content
// that the user saw, and null for a create.
import isEqual from 'fast-deep-equal';
import { COLLECTIONS } from './collections';
import { getContent, isLiveRecord } from './records';

/** Omitted `fields` take their schema defaults. */
export function buildCreate(collection, id, fields) {
  const changedFields = COLLECTIONS[collection].schema.parse(fields);
  return { collection, id, baseVersion: 0, baseRecord: null, changedFields };
}

/** The change holds only the `fields` that differ from `baseRecord`. */
export function buildUpdate(collection, baseRecord, fields) {
  const changedEntries = Object.entries(fields).filter(
    ([field, value]) => !isEqual(value, baseRecord[field]),
  );
  return {
    collection,
    id: baseRecord.id,
    baseVersion: baseRecord.version,
    baseRecord: getContent(baseRecord),
    changedFields: Object.fromEntries(changedEntries),
  };
}

export function buildDelete(collection, baseRecord) {
  return buildUpdate(collection, baseRecord, { deleted: true });
}

/** Returns a change that writes nothing, and rejects its mutation unless the server has `record`. */
export function buildPrecondition(collection, record) {
  return { ...buildUpdate(collection, record, {}), isPrecondition: true };
}

/** An optional change is skipped without a prompt if someone else has changed or deleted its record. */
export function markOptional(change) {
  return { ...change, isOptional: true };
}

export function isCreate(change) {
  return change.baseRecord === null;
}

export function isDelete(change) {
  return change.changedFields.deleted === true;
}

export function isEmptyChange(change) {
  return !change.isPrecondition && Object.keys(change.changedFields).length === 0;
}

/** Returns the record as the author of `change` intended it. */
export function getIntendedRecord(change) {
  return { ...change.baseRecord, ...change.changedFields, id: change.id };
}

/** Returns `record` as it is displayed while `change` is queued. */
export function applyChange(record, change) {
  if (!isCreate(change)) {
    return isLiveRecord(record) ? { ...record, ...change.changedFields } : record;
  }
  if (isLiveRecord(record)) {
    return record;
  }
  return { ...change.changedFields, id: change.id, version: 0, deleted: false };
}
