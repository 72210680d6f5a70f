import { createSlice } from '@reduxjs/toolkit';
import { setMemberships } from '../session';
import { CHAT_REDUCERS, INITIAL_CHAT_STATE, purgeUnreadableChannels } from './chat';
import { INITIAL_INVITATION_STATE, INVITATION_REDUCERS } from './invitations';
import {
  INITIAL_NOTIFICATION_STATE,
  NOTIFICATION_REDUCERS,
  purgeUnreadableNotifications,
} from './notifications';

/** What belongs to the signed-in user, across all of their stables. It is stored under one key. */
export const inboxSlice = createSlice({
  name: 'inbox',
  initialState: { ...INITIAL_INVITATION_STATE, ...INITIAL_NOTIFICATION_STATE, ...INITIAL_CHAT_STATE },
  reducers: { ...INVITATION_REDUCERS, ...NOTIFICATION_REDUCERS, ...CHAT_REDUCERS },
  extraReducers: (builder) =>
    builder.addCase(setMemberships, (state, { payload: memberships }) => {
      purgeUnreadableChannels(state, memberships);
      purgeUnreadableNotifications(state, memberships);
    }),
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
