// A query is plain data: { path, isCollectionGroup, filters: [[field, operator, value]], orderBy, limit }.
// Every query is declared in a domain `queries.js`, where a test checks it against the indexes.
import { MINUTE_MS } from '../time/calendar';
import { getCollectionPath } from './paths';

// A server timestamp is the request time, so a write can commit after a later-stamped one.
const CURSOR_OVERLAP_MS = MINUTE_MS;

/** Returns the whole `collection`, or the part that matches one `filter`, which needs no composite index. */
export function buildCollectionQuery({ stableId, collection, filter }) {
  return { path: getCollectionPath(stableId, collection), filters: filter ? [filter] : [] };
}

/** Returns the filter for the writes since the cursor `updatedAt`. */
export function buildDeltaFilter(updatedAt) {
  return ['updatedAt', '>=', Math.max(0, updatedAt - CURSOR_OVERLAP_MS)];
}

export function buildDeltaQuery({ stableId, collection, updatedAt }) {
  return buildCollectionQuery({ stableId, collection, filter: buildDeltaFilter(updatedAt) });
}

export function buildLatestWriteQuery({ stableId, collection }) {
  return { path: getCollectionPath(stableId, collection), orderBy: ['updatedAt', 'desc'], limit: 1 };
}
