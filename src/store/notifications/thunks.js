import { canReadNotification, NOTIFICATION_TYPES } from '../../domain/notifications/notifications';
import { getNotificationsPath, getPushTokensPath } from '../../domain/notifications/queries';
import { selectConnectedUserId, selectMemberships, selectUserId } from '../session/selectors';
import {
  confirmNotificationsRead,
  markNotificationsRead,
  setNotifications,
  setPushPermission,
  setPushTokenPath,
} from '../slices/inbox';
import { setPendingRoute } from '../slices/routing';
import { switchStable } from '../slices/session';
import { selectCanOpenTarget, selectIsTargetOpen, selectPushTokenPath } from './selectors';

const TOKEN_REMOVAL_TIMEOUT_MS = 1500;

export function receiveNotifications(documents) {
  return (dispatch, getState) => {
    const memberships = selectMemberships(getState());
    const notifications = documents
      .filter((notification) => canReadNotification(memberships[notification.stableId], notification))
      .sort((first, second) => second.createdAt - first.createdAt);
    dispatch(setNotifications(notifications));
  };
}

/** Sets `read` on the server for each of `notificationIds` that still exists. */
export function sendNotificationReads(notificationIds) {
  return async (dispatch, getState, { database }) => {
    const collectionPath = getNotificationsPath(selectUserId(getState()));
    await database.runTransaction(async (transaction) => {
      const documents = await Promise.all(
        notificationIds.map((id) => transaction.getDocument(`${collectionPath}/${id}`)),
      );
      documents
        .filter(Boolean)
        .forEach(({ id }) => transaction.updateDocument(`${collectionPath}/${id}`, { read: true }));
    });
    dispatch(confirmNotificationsRead(notificationIds));
  };
}

/** Marks the notification of `target` as read, and opens its stable and then its screen. */
export function openNotification(target) {
  return (dispatch, getState) => {
    if (!selectCanOpenTarget(getState(), target)) {
      return;
    }
    const { notificationId, stableId, type } = target;
    dispatch(markNotificationsRead([notificationId]));
    if (!selectIsTargetOpen(getState(), target)) {
      dispatch(switchStable(stableId));
      dispatch(setPendingRoute({ stableId, ...NOTIFICATION_TYPES[type].getRoute(target) }));
    }
  };
}

export function refreshPushPermission() {
  return async (dispatch, _getState, { push }) => dispatch(setPushPermission(await push.getPermission()));
}

export function requestPushPermission() {
  return async (dispatch, _getState, { push }) => dispatch(setPushPermission(await push.requestPermission()));
}

export function registerPushToken({ token, platform }) {
  return (dispatch, getState, { database }) => {
    const path = `${getPushTokensPath(selectUserId(getState()))}/${encodeURIComponent(token)}`;
    dispatch(setPushTokenPath(path));
    return database.runTransaction(async (transaction) =>
      transaction.setDocument(path, { token, platform }, { serverTimeFields: ['updatedAt'] }),
    );
  };
}

/**
 * Deletes this phone's token from the server if that is possible at once. It never rejects, because the
 * server also deletes a token once it is rejected or another user registers it.
 */
export function removePushToken() {
  return async (_dispatch, getState, { database }) => {
    const path = selectPushTokenPath(getState());
    if (path && selectConnectedUserId(getState())) {
      const removal = database.runTransaction(async (transaction) => transaction.deleteDocument(path));
      const timeout = new Promise((resolve) => setTimeout(resolve, TOKEN_REMOVAL_TIMEOUT_MS));
      await Promise.race([removal.catch(() => {}), timeout]);
    }
  };
}
