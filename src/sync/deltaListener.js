import { COLLECTIONS } from '../domain/records/collections';
import { buildCollectionQuery, buildDeltaQuery, buildLatestWriteQuery } from '../domain/records/queries';
import { parseRecords } from '../domain/records/records';
import { selectConfirmedRecords, selectCursor } from '../store/records/selectors';
import { evictRecords } from '../store/records/thunks';
import { receiveRecords } from '../store/slices/records';
import { isCursorUsable, startCursorListener } from './cursorListener';

/** The cursor is read first, so a write that happens during the load arrives as a delta. */
async function fetchFirstLoad({ database, stableId, collection }) {
  const [latestDocument] = await database.getDocuments(buildLatestWriteQuery({ stableId, collection }));
  if (!latestDocument) {
    return { records: [], cursorFields: { updatedAt: 0 } };
  }
  const updatedAt = Number(latestDocument.updatedAt) || 0;
  const { window } = COLLECTIONS[collection];
  const filters = window ? window.getFilters(Math.min(updatedAt, Date.now()) - window.durationMs) : [null];
  const pages = await Promise.all(
    filters.map((filter) => database.getDocuments(buildCollectionQuery({ stableId, collection, filter }))),
  );
  return { records: parseRecords(collection, pages.flat()), cursorFields: { updatedAt } };
}

/** Syncs a collection that the user may read in full. */
export function startDeltaListener({ store, database, stableId, collection, onError }) {
  const { window } = COLLECTIONS[collection];
  const source = {
    maxCursorAgeMs: window?.durationMs,
    getCursor: () => selectCursor(store.getState(), collection),
    getCachedRecords: () => selectConfirmedRecords(store.getState(), collection),
    fetchFirstLoad: () => fetchFirstLoad({ database, stableId, collection }),
    buildDeltaQuery: (updatedAt) => buildDeltaQuery({ stableId, collection, updatedAt }),
    storeRecords: ({ cursorFields, ...changes }) =>
      store.dispatch(receiveRecords({ ...changes, stableId, collection, cursor: cursorFields })),
  };

  const cursor = source.getCursor();
  if (window && isCursorUsable(cursor, window.durationMs)) {
    store.dispatch(evictRecords(collection, Math.min(cursor.updatedAt, Date.now())));
  }
  return startCursorListener({ database, collection, source, onError });
}
