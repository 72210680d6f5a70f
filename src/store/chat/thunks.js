import { getChannelHorseId } from '../../domain/chat/channels';
import { encodeDraft } from '../../domain/chat/drafts';
import { buildCreate, buildDelete } from '../../domain/records/changes';
import { commitChangesWithMedia } from '../media/thunks';
import { commitChanges } from '../mutations/thunks';
import { selectRecordOrTombstone } from '../records/selectors';
import { selectStableId, selectUserId } from '../session/selectors';
import { addToOutbox, removeFromOutbox, setDraft, setSendStatus } from '../slices/inbox';
import { callForOpenStable } from '../stables/thunks';
import { selectIsChannelAvailable, selectOutbox } from './selectors';

/** A thread also closes when access to it is lost, and then its `draft` must not be stored again. */
export function saveDraft({ stableId, channel, draft }) {
  return (dispatch, getState) => {
    if (stableId === selectStableId(getState()) && selectIsChannelAvailable(getState(), channel)) {
      dispatch(setDraft({ stableId, channel, draft }));
    }
  };
}

/** Moves `draft` to the outbox. The message gets its id here, so no retry can duplicate it. */
export function sendMessage(channel, draft) {
  return (dispatch, getState, { createId }) =>
    dispatch(
      addToOutbox({
        ...encodeDraft(draft),
        id: createId(),
        stableId: selectStableId(getState()),
        channel,
        horseId: getChannelHorseId(channel),
        authorId: selectUserId(getState()),
        createdAt: Date.now(),
        photo: draft.photo,
      }),
    );
}

/** True when an outbox message is already stored, or its thread no longer exists. */
function selectIsObsolete(state, { id, stableId, channel }) {
  const isStored = selectRecordOrTombstone(state, 'messages', id, channel) !== undefined;
  return stableId === selectStableId(state) && (isStored || !selectIsChannelAvailable(state, channel));
}

/** Commits the outbox message `messageId`. Rejects after a connection error, when it has to be sent again. */
export function deliverMessage(messageId) {
  return async (dispatch, getState) => {
    const { photo, ...message } = selectOutbox(getState()).find(({ id }) => id === messageId);
    const changes = [buildCreate('messages', messageId, { ...message, mediaId: photo?.id })];
    try {
      await dispatch(
        commitChangesWithMedia({ changes, drafts: photo ? [photo] : [], scope: message.channel }),
      );
      dispatch(removeFromOutbox(messageId));
    } catch (error) {
      if (error.code === 'unavailable') {
        dispatch(setSendStatus({ messageId, sendStatus: 'retrying' }));
        throw error;
      }
      const isObsolete = selectIsObsolete(getState(), message);
      dispatch(isObsolete ? removeFromOutbox(messageId) : setSendStatus({ messageId, sendStatus: 'failed' }));
    }
  };
}

export function retryMessage(messageId) {
  return setSendStatus({ messageId, sendStatus: 'sending' });
}

/** Deletes the user's own `message`, or as the owner anyone's. */
export function deleteMessage(message) {
  return (dispatch, getState) =>
    message.authorId === selectUserId(getState())
      ? dispatch(commitChanges([buildDelete('messages', message)]))
      : dispatch(callForOpenStable('removeMessage', { messageId: message.id }));
}
