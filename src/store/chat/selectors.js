import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { sortByKey } from '../../domain/arrays';
import { canReadChannel, getChannelHorseId, getChannelKey } from '../../domain/chat/channels';
import { compareKeys } from '../../domain/text/search';
import {
  selectCursor,
  selectIsLoaded,
  selectPartitionRecords,
  selectRecord,
  selectRecords,
} from '../records/selectors';
import {
  selectMembership,
  selectRestrictedMembership,
  selectStableId,
  selectUserId,
} from '../session/selectors';
import { selectActiveMembers, selectMember } from '../team/selectors';

const selectChannelArgument = (_state, channel) => channel;
const selectChannelKey = (state, channel) => getChannelKey({ stableId: selectStableId(state), channel });
const selectReadMarkers = (state) => state.inbox.readMarkers;
// What was written before a member joined is not unread for them.
const selectJoinedAt = (state) => selectMember(state, selectUserId(state))?.joinedAt ?? 0;

export const selectReadMarkerCursor = (state) => state.inbox.readMarkerCursor;
export const selectOutbox = (state) => state.inbox.outbox;
export const selectDrafts = (state) => state.inbox.drafts;
export const selectDraft = (state, channel) => selectDrafts(state)[selectChannelKey(state, channel)]?.draft;

/** Returns the `channels` record of `channel`, or undefined if it has no message. */
export const selectChannelSummary = (state, channel) => selectRecord(state, 'channels', channel);

/** False once the channel's horse is deleted, or the user may no longer read it. */
export function selectIsChannelAvailable(state, channel) {
  const horseId = getChannelHorseId(channel);
  const isHorseMissing =
    horseId !== null && selectIsLoaded(state, 'horses') && !selectRecord(state, 'horses', horseId);
  return !isHorseMissing && canReadChannel(selectMembership(state), channel);
}

export const selectChannelReaders = createSelector(
  [selectActiveMembers, selectChannelArgument],
  (members, channel) => members.filter((member) => canReadChannel(member, channel)),
);

const selectAvailableSummaries = createSelector(
  [(state) => selectRecords(state, 'channels'), (state) => selectRecords(state, 'horses')],
  (summaries, horses) => {
    const horseIds = new Set(horses.map(({ id }) => id));
    return summaries.filter(({ horseId }) => horseId === null || horseIds.has(horseId));
  },
);

/** Returns the summary of each horse thread that has a message, latest first. */
export const selectThreadSummaries = createSelector([selectAvailableSummaries], (summaries) =>
  sortByKey(
    summaries.filter(({ horseId }) => horseId !== null),
    ({ lastMessageAt }) => -lastMessageAt,
  ),
);

export const selectLastReadAt = (state, channel) =>
  selectReadMarkers(state)[selectChannelKey(state, channel)]?.lastReadAt ?? selectJoinedAt(state);

const selectUnreadChannels = createSelector(
  [selectAvailableSummaries, selectReadMarkers, selectStableId, selectUserId, selectJoinedAt],
  (summaries, readMarkers, stableId, userId, joinedAt) => {
    const isUnread = ({ id: channel, authorId, lastMessageAt }) =>
      authorId !== userId &&
      lastMessageAt > (readMarkers[getChannelKey({ stableId, channel })]?.lastReadAt ?? joinedAt);
    return new Set(summaries.filter(isUnread).map(({ id }) => id));
  },
);

// Until the read markers have loaded, every channel would appear unread.
const selectHasReadMarkers = (state) => selectReadMarkerCursor(state) !== null;

export const selectIsChannelUnread = (state, channel) =>
  selectHasReadMarkers(state) && selectUnreadChannels(state).has(channel);

export const selectUnreadChannelCount = (state) =>
  selectHasReadMarkers(state) ? selectUnreadChannels(state).size : 0;

/** Returns one read marker that the server does not have yet, or undefined. */
export const selectUnsentReadMarker = createSelector([selectReadMarkers], (readMarkers) =>
  Object.values(readMarkers).find(({ isUnsent }) => isUnsent),
);

/**
 * Returns `{ updatedAt, syncedAt, hasEarlierMessages }`, or undefined before the first load of `channel`.
 * It is stored in the cursor of the `messages` collection, so it is cleared together with the messages.
 */
export const selectChannelCursor = (state, channel) => selectCursor(state, 'messages')?.[channel];

export const selectHasEarlierMessages = (state, channel) =>
  selectChannelCursor(state, channel)?.hasEarlierMessages ?? false;

const sortMessages = weakMapMemoize((messages) =>
  [...messages].sort(
    (first, second) => first.createdAt - second.createdAt || compareKeys(first.id, second.id),
  ),
);

/** Returns the cached messages of `channel`, oldest first. */
export const selectMessages = (state, channel) =>
  sortMessages(selectPartitionRecords(state, 'messages', channel));

export const selectUnreadMessageCount = createSelector(
  [selectMessages, selectLastReadAt, selectUserId],
  (messages, lastReadAt, userId) =>
    messages.filter(({ authorId, createdAt }) => authorId !== userId && createdAt > lastReadAt).length,
);

/** Returns the messages of `channel`, followed by those that are only in the outbox. */
export const selectThreadMessages = createSelector(
  [selectMessages, selectOutbox, selectChannelKey],
  (messages, outbox, channelKey) => {
    const isUnsent = (message) =>
      getChannelKey(message) === channelKey && !messages.some(({ id }) => id === message.id);
    return [...messages, ...outbox.filter(isUnsent)];
  },
);

/** Returns the id of the outbox message that the open stable sends next, or undefined. */
export function selectNextOutboxId(state) {
  const message = selectOutbox(state).find(
    ({ stableId, sendStatus }) =>
      sendStatus !== 'failed' && stableId === selectRestrictedMembership(state)?.stableId,
  );
  return message?.id;
}
