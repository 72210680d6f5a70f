import { isLiveRecord } from '../../../src/domain/records/records';
import { runTransaction } from '../common/documents';
import { readRecord, writeRecord } from '../common/records';

/** Only its author can write a message, so the manager removes another person's through this function. */
export function removeMessage({ stableId, messageId }, { userId }) {
  const location = { stableId, collection: 'messages', id: messageId };
  return runTransaction(async (transaction) => {
    const previousRecord = await readRecord(location, transaction);
    if (isLiveRecord(previousRecord)) {
      writeRecord(transaction, { ...location, previousRecord, changedFields: { deleted: true }, userId });
    }
  });
}
