import { buildReadMarkerDeltaQuery } from '../domain/chat/queries';
import { buildLatestNotificationsQuery } from '../domain/notifications/queries';
import { evictOrphanedThreads } from '../store/chat/messageCache';
import { receiveReadMarkers, sendReadMarker } from '../store/chat/readMarkers';
import { selectNextOutboxId, selectReadMarkerCursor, selectUnsentReadMarker } from '../store/chat/selectors';
import { deliverMessage } from '../store/chat/thunks';
import { selectPushPermission, selectUnsentReadIds } from '../store/notifications/selectors';
import {
  receiveNotifications,
  registerPushToken,
  sendNotificationReads,
} from '../store/notifications/thunks';
import { selectCursor } from '../store/records/selectors';
import { selectMemberships } from '../store/session/selectors';
import { startWithRetry } from './retry';
import { startThreadListener } from './threadListener';
import { combineStops, watchState } from './watchState';

const selectHorsesCursor = (state) => selectCursor(state, 'horses');
const selectIsPushGranted = (state) => selectPushPermission(state) === 'granted';
const selectReadIdsToSend = (state) => selectUnsentReadIds(state).length > 0 && selectUnsentReadIds(state);

function listenToNotifications({ store, services: { database }, userId }) {
  const handleSnapshot = (snapshot) => store.dispatch(receiveNotifications(snapshot.getAllDocuments()));
  return startWithRetry((onError) =>
    database.listenToQuery(buildLatestNotificationsQuery({ userId }), handleSnapshot, onError),
  );
}

function listenToReadMarkers({ store, services: { database }, userId }) {
  const handleSnapshot = (snapshot) => store.dispatch(receiveReadMarkers(snapshot.changedDocuments));
  return startWithRetry((onError) => {
    const updatedAt = selectReadMarkerCursor(store.getState()) ?? 0;
    return database.listenToQuery(buildReadMarkerDeltaQuery({ userId, updatedAt }), handleSnapshot, onError);
  });
}

function listenToPushToken({ store, services: { push } }) {
  return startWithRetry((onError) =>
    push.subscribeToToken((token) => store.dispatch(registerPushToken(token)).catch(onError), onError),
  );
}

/** Dispatches `send(value)` for each value of `selectUnsent`, and again with backoff while that rejects. */
function startSender(store, selectUnsent, send) {
  return watchState(store, selectUnsent, (value) =>
    startWithRetry((onError) => {
      store.dispatch(send(value)).catch(onError);
      return () => {};
    }),
  );
}

/** Syncs the open chat thread and the user's outbox, read markers, notifications and push token. */
export function startInboxListeners(context) {
  const { store } = context;
  return combineStops([
    startThreadListener(context),
    watchState(store, selectHorsesCursor, () => store.dispatch(evictOrphanedThreads())),
    watchState(store, selectMemberships, () => listenToNotifications(context)),
    watchState(store, selectMemberships, () => listenToReadMarkers(context)),
    watchState(store, selectIsPushGranted, () => listenToPushToken(context)),
    startSender(store, selectNextOutboxId, deliverMessage),
    startSender(store, selectUnsentReadMarker, sendReadMarker),
    startSender(store, selectReadIdsToSend, sendNotificationReads),
  ]);
}
