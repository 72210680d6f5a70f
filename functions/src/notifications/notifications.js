import { FieldValue } from 'firebase-admin/firestore';
import { canReadNotification, NOTIFICATION_TYPES } from '../../../src/domain/notifications/notifications';
import {
  buildRecordNotificationsQuery,
  getNotificationsPath,
} from '../../../src/domain/notifications/queries';
import { DAY_MS } from '../../../src/domain/time/calendar';
import { deleteDocuments } from '../common/deleteDocuments';
import { getReference, readDocument, runTransaction } from '../common/documents';
import { hashKey } from '../common/hashKey';
import { readMembership } from '../common/membership';
import { readLiveRecord } from '../common/records';
import { sendPush } from './sendPush';

const MAX_BODY_LENGTH = 180;
const RETENTION_MS = 60 * DAY_MS;

function truncateBody(body) {
  const characters = Array.from(body.replace(/\s+/g, ' '));
  const ellipsis = characters.length > MAX_BODY_LENGTH ? '…' : '';
  return `${characters.slice(0, MAX_BODY_LENGTH).join('')}${ellipsis}`;
}

/** Returns the `recipientIds` for whom `notification` was stored by this call. */
function storeNotifications({ notification, recipientIds, isCurrent }) {
  const { id, ...fields } = notification;
  const { stableId, type, recordId } = notification;
  const getPath = (userId) => `${getNotificationsPath(userId)}/${id}`;

  return runTransaction(async (transaction) => {
    async function isNewRecipient(userId) {
      const membership = await readMembership(stableId, userId, transaction);
      return (
        canReadNotification(membership, notification) && !(await readDocument(getPath(userId), transaction))
      );
    }

    const { collection } = NOTIFICATION_TYPES[type];
    const record = await readLiveRecord({ stableId, collection, id: recordId }, transaction);
    if (!record || !isCurrent(record)) {
      return [];
    }
    const isNewByIndex = await Promise.all(recipientIds.map(isNewRecipient));
    const newRecipientIds = recipientIds.filter((_, index) => isNewByIndex[index]);
    newRecipientIds.forEach((userId) => transaction.create(getReference(getPath(userId)), fields));
    return newRecipientIds;
  });
}

/**
 * Notifies each of `recipientIds` who may read the record, in the app and by push, once per `recordVersion`.
 * Triggers are unordered, so nobody is notified if the record is now deleted or fails `isCurrent(record)`.
 */
export async function createNotifications({
  pushTransport,
  recipientIds,
  isCurrent = () => true,
  stableId,
  type,
  recordId,
  recordVersion = 1,
  horseId = null,
  actorId = null,
  title,
  body,
}) {
  const notification = {
    id: hashKey([stableId, type, recordId, recordVersion].join('/')),
    stableId,
    type,
    recordId,
    recordVersion,
    horseId,
    actorId,
    title,
    body: truncateBody(body),
    read: false,
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: new Date(Date.now() + RETENTION_MS),
  };
  const otherUserIds = [...new Set(recipientIds)].filter((userId) => userId !== actorId);
  const notifiedIds = await storeNotifications({ notification, recipientIds: otherUserIds, isCurrent });
  await Promise.all(notifiedIds.map((userId) => sendPush({ pushTransport, userId, notification })));
}

/** Deletes everyone's notifications about the versions of a record that precede `beforeVersion`. */
export function removeNotifications({ stableId, type, recordId, beforeVersion = Infinity }) {
  return deleteDocuments(
    buildRecordNotificationsQuery({ stableId, type, recordId }),
    ({ recordVersion }) => recordVersion < beforeVersion,
  );
}
