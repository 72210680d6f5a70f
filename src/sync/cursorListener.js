import { parseRecords } from '../domain/records/records';
import { listAbsentIds } from '../domain/records/retention';

export function getLatestUpdatedAt(records, minUpdatedAt) {
  return records.reduce((latestAt, { updatedAt }) => Math.max(latestAt, updatedAt), minUpdatedAt);
}

/** After an absence longer than `maxAgeMs`, a new first load reads less than the deltas would. */
export function isCursorUsable(cursor, maxAgeMs = Infinity) {
  return Boolean(cursor) && Date.now() - cursor.syncedAt < maxAgeMs;
}

/**
 * Keeps part of `collection` in sync: a first load unless its cursor is usable, and then only what changed.
 * Returns the function that stops it. `source` describes that part:
 *
 * - `getCursor()`, `maxCursorAgeMs` and `getCachedRecords()`: what the cache holds.
 * - `fetchFirstLoad()`: resolves to `{ records, cursorFields }`.
 * - `buildDeltaQuery(updatedAt)`: the query for the writes since the cursor.
 * - `storeRecords({ records, removedIds, cursorFields })`: writes to the cache.
 */
export function startCursorListener({ database, collection, source, onError }) {
  let isStopped = false;
  let unsubscribe;

  function storeRecords({ cursorFields, ...changes }) {
    source.storeRecords({ ...changes, cursorFields: { ...cursorFields, syncedAt: Date.now() } });
  }

  function handleSnapshot({ changedDocuments }) {
    const records = parseRecords(collection, changedDocuments);
    storeRecords({
      records,
      cursorFields: { updatedAt: getLatestUpdatedAt(records, source.getCursor().updatedAt) },
    });
  }

  function listenToDeltas() {
    const query = source.buildDeltaQuery(source.getCursor().updatedAt);
    unsubscribe = database.listenToQuery(query, handleSnapshot, onError);
  }

  async function replaceCache() {
    const cachedRecords = source.getCachedRecords();
    const { records, cursorFields } = await source.fetchFirstLoad();
    if (!isStopped) {
      storeRecords({ records, cursorFields, removedIds: listAbsentIds(cachedRecords, records) });
      listenToDeltas();
    }
  }

  if (isCursorUsable(source.getCursor(), source.maxCursorAgeMs)) {
    listenToDeltas();
  } else {
    replaceCache().catch(onError);
  }
  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}
