import { FieldPath, getFirestore } from 'firebase-admin/firestore';
import { decodeQuerySnapshot, decodeSnapshot, encodeValue } from '../../../src/domain/records/instants';

export function getReference(path) {
  return getFirestore().doc(path);
}

export function runTransaction(update) {
  return getFirestore().runTransaction(update);
}

/** Converts a `query` from a domain `queries.js` to an Admin SDK query. */
export function buildAdminQuery({ path, isCollectionGroup, filters = [], orderBy, limit }) {
  let query = isCollectionGroup ? getFirestore().collectionGroup(path) : getFirestore().collection(path);
  for (const [field, operator, value] of filters) {
    query = query.where(field === 'id' ? FieldPath.documentId() : field, operator, encodeValue(field, value));
  }
  query = orderBy ? query.orderBy(...orderBy) : query;
  return limit ? query.limit(limit) : query;
}

function readSnapshot(source, transaction) {
  return transaction ? transaction.get(source) : source.get();
}

/** Returns the document at `path` as a plain object with `id`, or null. */
export async function readDocument(path, transaction) {
  return decodeSnapshot(await readSnapshot(getReference(path), transaction));
}

export async function readDocuments(query, transaction) {
  const { docs } = await readSnapshot(buildAdminQuery(query), transaction);
  return docs.map((snapshot) => decodeQuerySnapshot(snapshot, query));
}
