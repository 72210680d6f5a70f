import { updateLiveRecord } from '../common/records';

/** Only its author can write a message, so the owner removes another person's through this function. */
export async function removeMessage({ stableId, messageId }, { userId }) {
  await updateLiveRecord({
    stableId,
    collection: 'messages',
    id: messageId,
    changedFields: { deleted: true },
    userId,
  });
}
