import { COLLECTIONS, LISTENED_COLLECTION_NAMES } from '../domain/records/collections';
import { FULL_SCOPE } from '../domain/records/scopes';
import { selectRestrictedMembership } from '../store/session/selectors';
import { startDeltaListener } from './deltaListener';
import { startWithRetry } from './retry';
import { startScopedListeners } from './scopedListeners';
import { combineStops, watchState } from './watchState';

/** Listens to every collection of the open stable, and starts again when the stable or the access changes. */
export function startCollectionListeners({ store, services: { database } }) {
  function listenToCollection(collection, membership) {
    const scope = COLLECTIONS[collection].getScope(membership);
    const startListener = scope === FULL_SCOPE ? startDeltaListener : startScopedListeners;
    const { stableId } = membership;
    return startWithRetry((onError) =>
      startListener({ store, database, stableId, collection, scope, onError }),
    );
  }

  return watchState(store, selectRestrictedMembership, (membership) =>
    combineStops(LISTENED_COLLECTION_NAMES.map((collection) => listenToCollection(collection, membership))),
  );
}
