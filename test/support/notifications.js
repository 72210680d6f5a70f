import { createRandomId } from '../../dev/seed/buildRecord';
import { getNotificationsPath } from '../../src/domain/notifications/queries';

export function buildNotification(fields) {
  return {
    id: createRandomId(),
    stableId: 'hilltop',
    type: 'mention',
    recordId: 'message',
    recordVersion: 1,
    horseId: 'bella',
    actorId: 'tom',
    title: 'Tom mentioned you in Bella’s thread',
    body: 'Left fore is cooler',
    read: false,
    createdAt: Date.now(),
    ...fields,
  };
}

/** Writes a notification for `userId` to the in-memory `server`, and returns it. */
export function addMemoryNotification(server, userId, fields) {
  const notification = buildNotification(fields);
  server.setDocument(`${getNotificationsPath(userId)}/${notification.id}`, notification);
  return notification;
}
