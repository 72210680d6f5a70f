// A field whose name ends in "At" is an instant: a Timestamp in Firestore, epoch milliseconds elsewhere.

function mapValues(fields, mapValue) {
  return Object.fromEntries(Object.entries(fields).map(([field, value]) => [field, mapValue(field, value)]));
}

/** Every Firestore SDK stores a Date as a Timestamp. */
export function encodeValue(field, value) {
  return field.endsWith('At') && typeof value === 'number' ? new Date(value) : value;
}

export function encodeInstants(fields) {
  return mapValues(fields, encodeValue);
}

/** Converts a document `snapshot` of any Firestore SDK to a record, or to null if it does not exist. */
export function decodeSnapshot(snapshot) {
  const data = snapshot.data();
  if (!data) {
    return null;
  }
  const fields = mapValues(data, (field, value) =>
    typeof value?.toMillis === 'function' ? Math.floor(value.toMillis()) : value,
  );
  return { ...fields, id: snapshot.id };
}

/** A result of a collection-group `query` also gets the `stableId` from its path. */
export function decodeQuerySnapshot(snapshot, query) {
  const document = decodeSnapshot(snapshot);
  return query.isCollectionGroup ? { ...document, stableId: snapshot.ref.parent.parent.id } : document;
}
