import { isLiveRecord } from '../../../src/domain/records/records';
import { runTransaction } from '../common/documents';
import { hashKey } from '../common/hashKey';
import { readRecord, writeRecord } from '../common/records';

/** Returns the `{ stableId, collection, id }` of the one invitation that a stable can have for `email`. */
export function locateInvitation({ stableId, email }) {
  return { stableId, collection: 'invitations', id: hashKey(`${stableId}/${email}`) };
}

/** Does nothing if the invitation no longer exists. */
export function updateInvitation({ stableId, email }, changedFields) {
  const location = locateInvitation({ stableId, email });
  return runTransaction(async (transaction) => {
    const previousRecord = await readRecord(location, transaction);
    if (isLiveRecord(previousRecord)) {
      writeRecord(transaction, { ...location, previousRecord, changedFields });
    }
  });
}

export function deleteInvitation({ stableId, email }) {
  return updateInvitation({ stableId, email }, { deleted: true });
}
