// A notification is `{ stableId, type, recordId, recordVersion, horseId, actorId, title, body, read, createdAt }`.
import { canReadChannel, getChannel } from '../chat/channels';
import { isOwner, isStaff } from '../team/roles';

export const ANDROID_CHANNEL_ID = 'activity';

/** For each type: the collection of its record, who may read it, and the screen that it opens. */
export const NOTIFICATION_TYPES = {
  mention: {
    collection: 'messages',
    canRead: (membership, { horseId }) => canReadChannel(membership, getChannel(horseId)),
    getRoute: ({ horseId }) => ({ name: 'ChatThread', params: { channel: getChannel(horseId) } }),
  },
  task: {
    collection: 'tasks',
    canRead: () => true,
    getRoute: ({ recordId }) => ({ name: 'TaskEdit', params: { taskId: recordId } }),
  },
  alert: {
    collection: 'notes',
    canRead: isStaff,
    getRoute: ({ horseId }) => ({ name: 'HorseDetail', params: { horseId } }),
  },
  enquiry: {
    collection: 'enquiries',
    canRead: isOwner,
    getRoute: ({ recordId }) => ({ name: 'EnquiryDetail', params: { enquiryId: recordId } }),
  },
};

/** False without a `membership`, and for a type that this version of the app does not know. */
export function canReadNotification(membership, notification) {
  return Boolean(membership && NOTIFICATION_TYPES[notification.type]?.canRead(membership, notification));
}

/** Returns what a tap needs to open `notification`. Every value is a string, as FCM requires. */
export function getNotificationTarget({ id, stableId, type, recordId, horseId }) {
  return { notificationId: id, stableId, type, recordId, horseId: horseId ?? '' };
}
