import { COLLECTIONS } from '../domain/records/collections';
import { buildCollectionQuery, buildDeltaQuery, buildLatestWriteQuery } from '../domain/records/queries';
import { parseRecords } from '../domain/records/records';
import { listAbsentIds } from '../domain/records/retention';
import { selectConfirmedRecords, selectCursor } from '../store/records/selectors';
import { evictRecords } from '../store/records/thunks';
import { receiveRecords } from '../store/slices/records';

/** After an absence longer than the `window`, reloading the window reads less than the deltas would. */
function isCursorUsable(cursor, window) {
  return Boolean(cursor) && (!window || Date.now() - cursor.syncedAt < window.durationMs);
}

/** The cursor is read first, so a write that happens during the load arrives as a delta. */
async function fetchFirstLoad({ database, stableId, collection }) {
  const [latestDocument] = await database.getDocuments(buildLatestWriteQuery({ stableId, collection }));
  if (!latestDocument) {
    return { records: [], updatedAt: 0 };
  }
  const updatedAt = Number(latestDocument.updatedAt) || 0;
  const { window } = COLLECTIONS[collection];
  const filters = window ? window.getFilters(Math.min(updatedAt, Date.now()) - window.durationMs) : [null];
  const pages = await Promise.all(
    filters.map((filter) => database.getDocuments(buildCollectionQuery({ stableId, collection, filter }))),
  );
  return { records: parseRecords(collection, pages.flat()), updatedAt };
}

/** Syncs a collection that the user may read in full: one first load, then only what changed. */
export function startDeltaListener({ store, database, stableId, collection, onError }) {
  const { window } = COLLECTIONS[collection];
  const getCursor = () => selectCursor(store.getState(), collection);
  let isStopped = false;
  let unsubscribe;

  function storeRecords({ records, removedIds, updatedAt }) {
    const cursor = { updatedAt, syncedAt: Date.now() };
    store.dispatch(receiveRecords({ stableId, collection, records, removedIds, cursor }));
  }

  function handleSnapshot({ changedDocuments }) {
    const records = parseRecords(collection, changedDocuments);
    const updatedAt = records.reduce(
      (latest, record) => Math.max(latest, record.updatedAt),
      getCursor().updatedAt,
    );
    storeRecords({ records, updatedAt });
  }

  function listenToDeltas() {
    const query = buildDeltaQuery({ stableId, collection, updatedAt: getCursor().updatedAt });
    unsubscribe = database.listenToQuery(query, handleSnapshot, onError);
  }

  async function replaceCache() {
    const cachedRecords = selectConfirmedRecords(store.getState(), collection);
    const { records, updatedAt } = await fetchFirstLoad({ database, stableId, collection });
    if (!isStopped) {
      storeRecords({ records, updatedAt, removedIds: listAbsentIds(cachedRecords, records) });
      listenToDeltas();
    }
  }

  if (isCursorUsable(getCursor(), window)) {
    if (window) {
      store.dispatch(evictRecords(collection, Math.min(getCursor().updatedAt, Date.now())));
    }
    listenToDeltas();
  } else {
    replaceCache().catch(onError);
  }

  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}
