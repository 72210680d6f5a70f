import { restrictCache } from '../store/records/thunks';
import { selectOpenMembership, selectStableId, selectUserId } from '../store/session/selectors';
import { closeCache, openCache } from '../store/slices/records';
import { startWithRetry } from './retry';
import { combineStops, watchState } from './watchState';

/** Loads the stored cache of `stableId`. The thunk returns the function that closes it. */
function loadCache(stableId, onError) {
  return (dispatch, getState, { stateStorage, flushState }) => {
    let isClosed = false;
    stateStorage.readCache({ userId: selectUserId(getState()), stableId }).then((cache) => {
      if (!isClosed) {
        stateStorage.setStoredCache(cache);
        dispatch(openCache(cache));
      }
    }, onError);
    return () => {
      isClosed = true;
      flushState();
      dispatch(closeCache());
    };
  };
}

/** Keeps the cache of the active stable in the store, restricted to what the membership may read. */
export function startCacheLoader({ store }) {
  return combineStops([
    watchState(store, selectOpenMembership, (membership) => store.dispatch(restrictCache(membership))),
    watchState(store, selectStableId, (stableId) =>
      startWithRetry((onError) => store.dispatch(loadCache(stableId, onError))),
    ),
  ]);
}
