import { createSlice } from '@reduxjs/toolkit';
import { canReadChannel, getChannelKey } from '../../domain/chat/channels';
import { isEmptyDraft } from '../../domain/chat/drafts';
import { canReadNotification } from '../../domain/notifications/notifications';
import { setMemberships } from './session';

const initialState = {
  invitations: [],
  needsVerification: false,
  hasUnseenInvitation: false,

  // Newest first, and null until the server has answered.
  notifications: null,
  // Notifications that were read on this phone, until the server has stored that.
  unsentReadIds: [],
  // "granted", "denied" or "undetermined".
  pushPermission: null,
  pushTokenPath: null,
  isPushPromptDismissed: false,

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

function purgeLostAccess(state, { payload: memberships }) {
  const isReadable = ({ stableId, channel }) => canReadChannel(memberships[stableId], channel);
  state.readMarkers = filterValues(state.readMarkers, isReadable);
  state.drafts = filterValues(state.drafts, isReadable);
  state.outbox = state.outbox.filter(isReadable);
  state.notifications &&= state.notifications.filter((notification) =>
    canReadNotification(memberships[notification.stableId], notification),
  );
  // The markers of a channel that has become readable can precede the cursor.
  state.readMarkerCursor = null;
}

/** What belongs to the signed-in user, across all of their stables. */
export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    setInvitations(state, { payload: { invitations, needsVerification } }) {
      const knownStableIds = state.invitations.map(({ stableId }) => stableId);
      const hasNewInvitation = needsVerification
        ? !state.needsVerification
        : invitations.some(({ stableId }) => !knownStableIds.includes(stableId));
      const hasInvitation = needsVerification || invitations.length > 0;
      state.hasUnseenInvitation = hasNewInvitation || (hasInvitation && state.hasUnseenInvitation);
      state.invitations = invitations;
      state.needsVerification = needsVerification;
    },
    removeInvitation(state, { payload: stableId }) {
      state.invitations = state.invitations.filter((invitation) => invitation.stableId !== stableId);
    },
    markInvitationsSeen(state) {
      state.hasUnseenInvitation = false;
    },

    setNotifications(state, { payload: notifications }) {
      state.notifications = notifications;
    },
    markNotificationsRead(state, { payload: ids }) {
      state.unsentReadIds.push(...ids.filter((id) => !state.unsentReadIds.includes(id)));
    },
    confirmNotificationsRead(state, { payload: ids }) {
      state.unsentReadIds = state.unsentReadIds.filter((id) => !ids.includes(id));
      for (const notification of state.notifications ?? []) {
        notification.read ||= ids.includes(notification.id);
      }
    },
    setPushPermission(state, { payload: permission }) {
      state.pushPermission = permission;
    },
    setPushTokenPath(state, { payload: path }) {
      state.pushTokenPath = path;
    },
    dismissPushPrompt(state) {
      state.isPushPromptDismissed = true;
    },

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
  },
  extraReducers: (builder) => builder.addCase(setMemberships, purgeLostAccess),
});

export const {
  setInvitations,
  removeInvitation,
  markInvitationsSeen,
  setNotifications,
  markNotificationsRead,
  confirmNotificationsRead,
  setPushPermission,
  setPushTokenPath,
  dismissPushPrompt,
  mergeReadMarkers,
  setDraft,
  addToOutbox,
  setSendStatus,
  removeFromOutbox,
} = inboxSlice.actions;
