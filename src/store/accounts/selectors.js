import { selectOutbox } from '../chat/selectors';
import { selectUploadCount } from '../media/selectors';
import { selectQueuedCount } from '../mutations/selectors';

/** Returns the number of edits, uploads and messages that signing out would lose. */
export const selectUnsentCount = (state) =>
  selectQueuedCount(state) + selectUploadCount(state) + selectOutbox(state).length;
