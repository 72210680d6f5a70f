import { canReadChannel, getChannel, getChannelKey } from '../../domain/chat/channels';
import { getReadMarkersPath } from '../../domain/chat/queries';
import { selectUnreadNotifications } from '../notifications/selectors';
import { selectMemberships, selectStableId, selectUserId } from '../session/selectors';
import { markNotificationsRead, mergeReadMarkers } from '../slices/inbox';
import { selectLastReadAt, selectMessages, selectReadMarkerCursor } from './selectors';

/** Marks the cached messages of `channel` as read, and the notifications of the mentions among them. */
export function markChannelRead(channel) {
  return (dispatch, getState) => {
    const state = getState();
    const stableId = selectStableId(state);
    // The user's own message has the phone's time until the server's copy arrives.
    const messages = selectMessages(state, channel).filter(
      ({ authorId }) => authorId !== selectUserId(state),
    );
    const lastReadAt = messages.at(-1)?.createdAt ?? 0;
    if (lastReadAt > selectLastReadAt(state, channel)) {
      dispatch(mergeReadMarkers({ markers: [{ stableId, channel, lastReadAt, isUnsent: true }] }));
    }

    const mentions = selectUnreadNotifications(state)
      .filter((notification) => notification.type === 'mention' && notification.stableId === stableId)
      .filter(
        ({ horseId, recordId }) =>
          getChannel(horseId) === channel && messages.some(({ id }) => id === recordId),
      );
    if (mentions.length > 0) {
      dispatch(markNotificationsRead(mentions.map(({ id }) => id)));
    }
  };
}

export function receiveReadMarkers(documents) {
  return (dispatch, getState) => {
    const memberships = selectMemberships(getState());
    const markers = documents.filter(({ stableId, channel }) =>
      canReadChannel(memberships[stableId], channel),
    );
    const cursor = Math.max(
      selectReadMarkerCursor(getState()) ?? 0,
      ...documents.map(({ updatedAt }) => updatedAt),
    );
    dispatch(mergeReadMarkers({ markers, cursor }));
  };
}

/** Stores a read marker for the user's other phones, unless one of them has already read further. */
export function sendReadMarker({ stableId, channel, lastReadAt }) {
  return async (dispatch, getState, { database }) => {
    const userId = selectUserId(getState());
    const marker = { stableId, channel, lastReadAt };
    const path = `${getReadMarkersPath(userId)}/${getChannelKey(marker)}`;
    await database.runTransaction(async (transaction) => {
      const serverMarker = await transaction.getDocument(path);
      if (!serverMarker || serverMarker.lastReadAt < lastReadAt) {
        transaction.setDocument(path, marker, { serverTimeFields: ['updatedAt'] });
      }
    });
    // The user or their access can change while the transaction is in flight.
    const membership = selectMemberships(getState())?.[stableId];
    if (membership?.userId === userId && canReadChannel(membership, channel)) {
      dispatch(mergeReadMarkers({ markers: [marker] }));
    }
  };
}
