import { createSelector } from '@reduxjs/toolkit';
import { getChannel } from '../../domain/chat/channels';
import { canReadNotification } from '../../domain/notifications/notifications';
import { selectMemberships, selectStableId } from '../session/selectors';
import { selectOpenChannel } from '../slices/routing';

export const selectPushPermission = (state) => state.inbox.pushPermission;
export const selectPushTokenPath = (state) => state.inbox.pushTokenPath;
export const selectUnsentReadIds = (state) => state.inbox.unsentReadIds;
export const selectAreNotificationsLoaded = (state) => state.inbox.notifications !== null;

export const selectShouldOfferPush = (state) =>
  selectPushPermission(state) === 'undetermined' && !state.inbox.isPushPromptDismissed;

/** Returns the notifications from all of the user's stables, newest first. */
export const selectNotifications = createSelector(
  [(state) => state.inbox.notifications, selectUnsentReadIds],
  (notifications, readIds) =>
    (notifications ?? []).map((notification) =>
      readIds.includes(notification.id) ? { ...notification, read: true } : notification,
    ),
);

export const selectUnreadNotifications = createSelector([selectNotifications], (notifications) =>
  notifications.filter(({ read }) => !read),
);

export const selectUnreadNotificationCount = (state) => selectUnreadNotifications(state).length;

/** `target` is the result of `getNotificationTarget`, which a push carries as its data. */
export const selectCanOpenTarget = (state, target) =>
  canReadNotification(selectMemberships(state)?.[target.stableId], target);

/** True for a mention in the thread that is on screen. */
export function selectIsTargetOpen(state, { type, stableId, horseId }) {
  return (
    type === 'mention' &&
    stableId === selectStableId(state) &&
    getChannel(horseId) === selectOpenChannel(state)
  );
}

export const selectShouldAlert = (state, target) =>
  selectCanOpenTarget(state, target) && !selectIsTargetOpen(state, target);
