import { buildMembershipsQuery } from '../domain/stables/queries';
import { selectIsOnline, selectMemberships, selectUserId } from '../store/session/selectors';
import { expireSession } from '../store/session/thunks';
import { setAuthenticatedUserId, setOnline } from '../store/slices/runtime';
import { setStable, updateUser } from '../store/slices/session';
import { receiveMemberships } from '../store/stables/thunks';
import { startWithRetry } from './retry';
import { combineStops, watchState } from './watchState';

export function startNetworkListener({ store, services }) {
  return services.network.subscribe((isOnline) => {
    if (isOnline !== selectIsOnline(store.getState())) {
      services.database.setNetworkEnabled(isOnline);
      store.dispatch(setOnline(isOnline));
    }
  });
}

/** The app renders from the stored user. Firebase Auth later confirms that user or ends the session. */
export function startAuthListener({ store, services }) {
  return services.auth.subscribe((authenticatedUserId) => {
    store.dispatch(setAuthenticatedUserId(authenticatedUserId));
    const userId = selectUserId(store.getState());
    if (userId && userId !== authenticatedUserId) {
      store.dispatch(expireSession());
    }
  });
}

/** Listens to the profile of `userId`, their memberships, and the stable document of each. */
export function startAccountListeners({ store, services: { database }, userId }) {
  function listenToDocument(path, createAction) {
    const handleDocument = (document) => document && store.dispatch(createAction(document));
    return startWithRetry((onError) => database.listenToDocument(path, handleDocument, onError));
  }

  return combineStops([
    listenToDocument(`users/${userId}`, ({ displayName }) => updateUser({ displayName })),
    startWithRetry((onError) =>
      database.listenToQuery(
        buildMembershipsQuery({ userId }),
        (snapshot) => store.dispatch(receiveMemberships(snapshot.getAllDocuments())),
        onError,
      ),
    ),
    watchState(store, selectMemberships, (memberships) =>
      combineStops(
        Object.keys(memberships).map((stableId) => listenToDocument(`stables/${stableId}`, setStable)),
      ),
    ),
  ]);
}
