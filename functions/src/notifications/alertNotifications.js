import { buildCollectionQuery } from '../../../src/domain/records/queries';
import { readLiveRecords, SERVER_USER_ID } from '../common/records';
import { readHorseName } from './names';
import { createNotifications, removeNotifications } from './notifications';

/** Notifies the staff when the note `record` becomes an alert, and withdraws that when it ceases to be one. */
export async function updateAlertNotifications({ pushTransport, stableId, record, previousRecord }) {
  const subject = { stableId, type: 'alert', recordId: record.id };
  if (previousRecord?.isAlert && !record.isAlert) {
    await removeNotifications({ ...subject, beforeVersion: record.version });
  }
  if (record.isAlert && !previousRecord?.isAlert && record.updatedBy !== SERVER_USER_ID) {
    const members = await readLiveRecords(
      'members',
      buildCollectionQuery({ stableId, collection: 'members' }),
    );
    await createNotifications({
      ...subject,
      pushTransport,
      recipientIds: members.map(({ id }) => id),
      isCurrent: (note) => note.isAlert,
      recordVersion: record.version,
      horseId: record.horseId,
      actorId: record.updatedBy,
      title: `New alert on ${await readHorseName(stableId, record.horseId)}`,
      body: record.text,
    });
  }
}
