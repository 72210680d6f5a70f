// Only its author can write a note, so other people act on it through these functions.
import { UserFacingError } from '../../../src/domain/errors';
import { isLiveRecord } from '../../../src/domain/records/records';
import { runTransaction } from '../common/documents';
import { readRecord, writeRecord } from '../common/records';

/** Resolves to false if there is no live note to write. */
function updateNote({ stableId, noteId, userId, changedFields }) {
  const location = { stableId, collection: 'notes', id: noteId };
  return runTransaction(async (transaction) => {
    const previousRecord = await readRecord(location, transaction);
    if (isLiveRecord(previousRecord)) {
      writeRecord(transaction, { ...location, previousRecord, changedFields, userId });
    }
    return isLiveRecord(previousRecord);
  });
}

export async function setNotePinned({ stableId, noteId, pinned, isAlert }, { userId }) {
  const changedFields = { pinned, isAlert: pinned && isAlert };
  if (!(await updateNote({ stableId, noteId, userId, changedFields }))) {
    throw new UserFacingError('This note has been deleted.', { code: 'not-found' });
  }
}

export async function removeNote({ stableId, noteId }, { userId }) {
  await updateNote({ stableId, noteId, userId, changedFields: { deleted: true } });
}
