import { canReadChannel } from '../../../src/domain/chat/channels';
import { buildMemberReadMarkersQuery } from '../../../src/domain/chat/queries';
import { canReadNotification } from '../../../src/domain/notifications/notifications';
import { buildMemberNotificationsQuery } from '../../../src/domain/notifications/queries';
import { buildMemberOpenTasksQuery } from '../../../src/domain/team/queries';
import { getReference, readDocuments } from '../common/documents';
import { readLiveRecords, updateRecord } from '../common/records';

/** The record outlasts the membership, so that the person's notes and messages keep their name. */
export const REMOVAL_FIELDS = { status: 'removed', sharedHorseIds: [] };

async function listUnreadablePaths(transaction, query, canRead) {
  const documents = await readDocuments(query, transaction);
  return documents.filter((document) => !canRead(document)).map(({ id }) => `${query.path}/${id}`);
}

/**
 * Writes `changedFields` to `member`, deletes the notifications and read markers that they may no longer
 * see, and unassigns their open tasks if they are removed. It reads, so it precedes any other write.
 */
export async function changeMembership(transaction, { stableId, member, changedFields }) {
  const memberKey = { stableId, userId: member.id };
  const isRemoved = changedFields.status === 'removed';
  const membership = isRemoved ? undefined : { ...member, ...changedFields };

  const [notificationPaths, readMarkerPaths, openTasks] = await Promise.all([
    listUnreadablePaths(transaction, buildMemberNotificationsQuery(memberKey), (notification) =>
      canReadNotification(membership, notification),
    ),
    listUnreadablePaths(transaction, buildMemberReadMarkersQuery(memberKey), ({ channel }) =>
      canReadChannel(membership, channel),
    ),
    isRemoved ? readLiveRecords('tasks', buildMemberOpenTasksQuery(memberKey), transaction) : [],
  ]);

  updateRecord(transaction, { stableId, collection: 'members', record: member, changedFields });
  for (const record of openTasks) {
    updateRecord(transaction, { stableId, collection: 'tasks', record, changedFields: { assigneeId: null } });
  }
  for (const path of [...notificationPaths, ...readMarkerPaths]) {
    transaction.delete(getReference(path));
  }
}
