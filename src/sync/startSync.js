import { selectConnectedUserId, selectIsRehydrated } from '../store/session/selectors';
import { startCacheLoader } from './cacheLoader';
import { startCollectionListeners } from './collectionListeners';
import { startInboxListeners } from './inboxListeners';
import { startMutationProcessor } from './mutationProcessor';
import { startAccountListeners, startAuthListener, startNetworkListener } from './sessionListeners';
import { startUploadProcessor } from './uploadProcessor';
import { combineStops, watchState } from './watchState';

/** Starts what runs only while the user is signed in and online. `context` is `{ store, services, userId }`. */
function startConnectedSync(context) {
  return combineStops([
    startAccountListeners(context),
    startCollectionListeners(context),
    startInboxListeners(context),
    startMutationProcessor(context),
    startUploadProcessor(context),
  ]);
}

/** Keeps `store` in step with storage and the server. Returns the function that stops it. */
export function startSync({ store, services }) {
  return watchState(store, selectIsRehydrated, () =>
    combineStops([
      startNetworkListener({ store, services }),
      startAuthListener({ store, services }),
      startCacheLoader({ store }),
      watchState(store, selectConnectedUserId, (userId) => startConnectedSync({ store, services, userId })),
    ]),
  );
}
