import { buildCollectionQuery } from '../domain/records/queries';
import { parseRecords } from '../domain/records/records';
import { listAbsentIds } from '../domain/records/retention';
import { selectConfirmedRecords } from '../store/records/selectors';
import { receiveRecords } from '../store/slices/records';
import { combineStops } from './watchState';

/**
 * Syncs a collection that the user may read only in part, with one full listener per filter of `scope`.
 * A delta would never report a record that left the scope.
 */
export function startScopedListeners({ store, database, stableId, collection, scope, onError }) {
  const snapshots = new Map();
  let previousDocuments = selectConfirmedRecords(store.getState(), collection);

  function storeRecords(records) {
    if (snapshots.size < scope.length) {
      store.dispatch(receiveRecords({ stableId, collection, records }));
      return;
    }
    const documents = [...snapshots.values()].flatMap((snapshot) => snapshot.getAllDocuments());
    const removedIds = listAbsentIds(previousDocuments, documents);
    previousDocuments = documents;
    const cursor = { updatedAt: 0, syncedAt: Date.now() };
    store.dispatch(receiveRecords({ stableId, collection, records, removedIds, cursor }));
  }

  function listenToFilter(filter) {
    function handleSnapshot(snapshot) {
      snapshots.set(filter, snapshot);
      storeRecords(parseRecords(collection, snapshot.changedDocuments));
    }
    return database.listenToQuery(
      buildCollectionQuery({ stableId, collection, filter }),
      handleSnapshot,
      onError,
    );
  }

  if (scope.length === 0) {
    storeRecords([]);
  }
  return combineStops(scope.map(listenToFilter));
}
