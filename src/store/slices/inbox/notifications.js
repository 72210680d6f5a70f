import { canReadNotification } from '../../../domain/notifications/notifications';

export const INITIAL_NOTIFICATION_STATE = {
  // Newest first, and null until the server has answered.
  notifications: null,
  // Notifications that were read on this phone, until the server has stored that.
  unsentReadIds: [],
  // "granted", "denied" or "undetermined".
  pushPermission: null,
  pushTokenPath: null,
  isPushPromptDismissed: false,
};

export const NOTIFICATION_REDUCERS = {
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
};

export function purgeUnreadableNotifications(state, memberships) {
  state.notifications &&= state.notifications.filter((notification) =>
    canReadNotification(memberships[notification.stableId], notification),
  );
}
