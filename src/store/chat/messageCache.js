// The cached messages of a channel are contiguous: they end at its cursor and have no gap.
import { getChannelHorseId } from '../../domain/chat/channels';
import { EMPTY_DRAFT } from '../../domain/chat/drafts';
import { buildEarlierMessagesQuery, MESSAGE_PAGE_SIZE } from '../../domain/chat/queries';
import { parseRecords } from '../../domain/records/records';
import { selectConfirmedRecord, selectCursor, selectRecordOrTombstone } from '../records/selectors';
import { pruneRecords } from '../records/thunks';
import { selectOpenMembership, selectStableId } from '../session/selectors';
import { setDraft } from '../slices/inbox';
import { receiveRecords } from '../slices/records';
import { selectChannelCursor, selectDrafts, selectMessages } from './selectors';

/** Stores `records`, evicts `removedIds` and updates the cursor of `channel` in one action. */
export function receiveMessages({ stableId, channel, records, removedIds, cursorFields }) {
  return (dispatch, getState) => {
    const cursorsByChannel = selectCursor(getState(), 'messages');
    const cursor = { ...cursorsByChannel, [channel]: { ...cursorsByChannel?.[channel], ...cursorFields } };
    dispatch(receiveRecords({ stableId, collection: 'messages', records, removedIds, cursor }));
  };
}

/** Adds the page that precedes the oldest cached message of `channel`. */
export function loadEarlierMessages(channel) {
  return async (dispatch, getState, { database }) => {
    const stableId = selectStableId(getState());
    const messages = selectMessages(getState(), channel);
    const endAt = messages[0]?.createdAt ?? selectChannelCursor(getState(), channel).updatedAt;
    // Messages can share an instant, so the page includes `endAt` and is longer by those already cached.
    const boundaryMessages = messages.filter(({ createdAt }) => createdAt === endAt);
    const limit = MESSAGE_PAGE_SIZE + boundaryMessages.length;

    const documents = await database.getDocuments(
      buildEarlierMessagesQuery({ stableId, channel, endAt, limit }),
    );

    const isStillAdjacent = boundaryMessages.every(({ id }) =>
      selectRecordOrTombstone(getState(), 'messages', id, channel),
    );
    if (isStillAdjacent && selectChannelCursor(getState(), channel)) {
      const cursorFields = { hasEarlierMessages: documents.length === limit };
      dispatch(
        receiveMessages({ stableId, channel, records: parseRecords('messages', documents), cursorFields }),
      );
    }
  };
}

/** Evicts all but the latest page of `channel`. */
export function evictEarlierMessages({ stableId, channel }) {
  return (dispatch, getState) => {
    const state = getState();
    const earlierMessages = selectMessages(state, channel).slice(0, -MESSAGE_PAGE_SIZE);
    const isLoaded =
      selectOpenMembership(state)?.stableId === stableId && selectChannelCursor(state, channel);
    if (isLoaded && earlierMessages.length > 0) {
      const removedIds = earlierMessages.map(({ id }) => id);
      dispatch(
        receiveMessages({ stableId, channel, removedIds, cursorFields: { hasEarlierMessages: true } }),
      );
    }
  };
}

/** Evicts the messages and drafts of deleted horses. Only an open thread would receive the tombstones. */
export function evictOrphanedThreads() {
  return (dispatch, getState) => {
    const isHorseDeleted = (horseId) =>
      horseId && selectConfirmedRecord(getState(), 'horses', horseId)?.deleted;
    dispatch(pruneRecords('messages', ({ horseId }) => !isHorseDeleted(horseId)));

    const orphanedDrafts = Object.values(selectDrafts(getState())).filter(
      ({ stableId, channel }) =>
        stableId === selectStableId(getState()) && isHorseDeleted(getChannelHorseId(channel)),
    );
    orphanedDrafts.forEach((entry) => dispatch(setDraft({ ...entry, draft: EMPTY_DRAFT })));
  };
}
