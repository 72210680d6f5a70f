import { canReadChannel } from '../../../src/domain/chat/channels';
import { buildMemberReadMarkersQuery } from '../../../src/domain/chat/queries';
import { canReadNotification } from '../../../src/domain/notifications/notifications';
import { buildMemberNotificationsQuery } from '../../../src/domain/notifications/queries';
import { buildMemberOpenTasksQuery } from '../../../src/domain/team/queries';
import { getReference, readDocuments } from '../common/documents';
import { readLiveRecords, writeRecord } from '../common/records';

/** The record outlasts the membership, so that the person's notes and messages keep their name. */
export const DEPARTURE_FIELDS = { status: 'removed', sharedHorseIds: [] };

async function listUnreadablePaths(transaction, query, canRead) {
  const documents = await readDocuments(query, transaction);
  return documents.filter((document) => !canRead(document)).map(({ id }) => `${query.path}/${id}`);
}

/**
 * Writes `changedFields` to `member`, deletes the notifications and read markers that they may no longer
 * see, and unassigns their open tasks if they are departing. It reads, so it precedes any other write.
 */
export async function changeMembership(transaction, { stableId, member, changedFields }) {
  const owner = { stableId, userId: member.id };
  const isDeparting = changedFields.status === 'removed';
  const membership = isDeparting ? undefined : { ...member, ...changedFields };

  const [notificationPaths, readMarkerPaths, openTasks] = await Promise.all([
    listUnreadablePaths(transaction, buildMemberNotificationsQuery(owner), (notification) =>
      canReadNotification(membership, notification),
    ),
    listUnreadablePaths(transaction, buildMemberReadMarkersQuery(owner), ({ channel }) =>
      canReadChannel(membership, channel),
    ),
    isDeparting ? readLiveRecords('tasks', buildMemberOpenTasksQuery(owner), transaction) : [],
  ]);

  const updateRecord = (collection, record, fields) =>
    writeRecord(transaction, {
      stableId,
      collection,
      id: record.id,
      previousRecord: record,
      changedFields: fields,
    });
  updateRecord('members', member, changedFields);
  openTasks.forEach((task) => updateRecord('tasks', task, { assigneeId: null }));
  [...notificationPaths, ...readMarkerPaths].forEach((path) => transaction.delete(getReference(path)));
}
