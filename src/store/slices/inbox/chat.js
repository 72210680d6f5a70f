import { canReadChannel, getChannelKey } from '../../../domain/chat/channels';
import { isEmptyDraft } from '../../../domain/chat/drafts';

export const INITIAL_CHAT_STATE = {
  // `{ stableId, channel, lastReadAt, isUnsent }` by channel key.
  readMarkers: {},
  // The latest `updatedAt` among the read markers, and null until the server has answered.
  readMarkerCursor: null,
  // `{ stableId, channel, draft }` by channel key.
  drafts: {},
  // Messages that the server has not stored yet. Their `sendStatus` is "sending", "retrying" or "failed".
  outbox: [],
};

function filterValues(valuesByKey, shouldKeep) {
  return Object.fromEntries(Object.entries(valuesByKey).filter(([, value]) => shouldKeep(value)));
}

export const CHAT_REDUCERS = {
  /** A read marker never moves backwards. */
  mergeReadMarkers(state, { payload: { markers, cursor = state.readMarkerCursor } }) {
    for (const { stableId, channel, lastReadAt, isUnsent = false } of markers) {
      const key = getChannelKey({ stableId, channel });
      if (lastReadAt >= (state.readMarkers[key]?.lastReadAt ?? 0)) {
        state.readMarkers[key] = { stableId, channel, lastReadAt, isUnsent };
      }
    }
    state.readMarkerCursor = cursor;
  },
  setDraft(state, { payload }) {
    if (isEmptyDraft(payload.draft)) {
      delete state.drafts[getChannelKey(payload)];
    } else {
      state.drafts[getChannelKey(payload)] = payload;
    }
  },
  addToOutbox(state, { payload: message }) {
    state.outbox.push({ ...message, sendStatus: 'sending' });
    delete state.drafts[getChannelKey(message)];
  },
  setSendStatus(state, { payload: { messageId, sendStatus } }) {
    const message = state.outbox.find(({ id }) => id === messageId);
    if (message) {
      message.sendStatus = sendStatus;
    }
  },
  removeFromOutbox(state, { payload: messageId }) {
    state.outbox = state.outbox.filter(({ id }) => id !== messageId);
  },
};

export function purgeUnreadableChannels(state, memberships) {
  const isReadable = ({ stableId, channel }) => canReadChannel(memberships[stableId], channel);
  state.readMarkers = filterValues(state.readMarkers, isReadable);
  state.drafts = filterValues(state.drafts, isReadable);
  state.outbox = state.outbox.filter(isReadable);
  // The markers of a channel that has become readable can precede the cursor.
  state.readMarkerCursor = null;
}
