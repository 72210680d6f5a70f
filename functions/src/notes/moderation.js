// Only its author can write a note, so other people act on it through these functions.
import { UserFacingError } from '../../../src/domain/errors';
import { updateLiveRecord } from '../common/records';

export async function setNotePinned({ stableId, noteId, pinned, isAlert }, { userId }) {
  const changedFields = { pinned, isAlert: pinned && isAlert };
  if (!(await updateLiveRecord({ stableId, collection: 'notes', id: noteId, userId, changedFields }))) {
    throw new UserFacingError('This note has been deleted.', { code: 'not-found' });
  }
}

export async function removeNote({ stableId, noteId }, { userId }) {
  await updateLiveRecord({
    stableId,
    collection: 'notes',
    id: noteId,
    userId,
    changedFields: { deleted: true },
  });
}
