import { getHorseScope } from '../../domain/media/scopes';
import { buildCreate, buildDelete, buildUpdate } from '../../domain/records/changes';
import { selectHorseName } from '../horses/selectors';
import { saveEditWithMedia } from '../media/thunks';
import { saveEdit } from '../mutations/thunks';
import { selectUserId } from '../session/selectors';
import { callForOpenStable } from '../stables/thunks';

function formatLabel(state, verb, horseId) {
  return `${verb} a note on ${selectHorseName(state, horseId)}`;
}

/** Saves `fields` over `baseRecord`, or as a new note on `horseId` when that is undefined. */
export function saveNote({ horseId, baseRecord, fields: { mediaDrafts, ...fields } }) {
  return (dispatch, getState, { createId }) => {
    const state = getState();
    const creationFields = { horseId, authorId: selectUserId(state), createdAt: Date.now() };
    const change = baseRecord
      ? buildUpdate('notes', baseRecord, fields)
      : buildCreate('notes', createId(), { ...fields, ...creationFields });
    dispatch(
      saveEditWithMedia({
        label: formatLabel(state, baseRecord ? 'Edit' : 'Add', horseId),
        changes: [change],
        drafts: mediaDrafts,
        scope: getHorseScope(horseId),
      }),
    );
  };
}

/** The author's change is queued. Anyone else's goes through a function, and so needs a connection. */
export function setNotePinned(note, { pinned, isAlert = false }) {
  return async (dispatch, getState) => {
    const state = getState();
    if (note.authorId !== selectUserId(state)) {
      await dispatch(callForOpenStable('setNotePinned', { noteId: note.id, pinned, isAlert }));
      return;
    }
    const label = formatLabel(state, pinned ? 'Pin' : 'Unpin', note.horseId);
    dispatch(saveEdit({ label, changes: [buildUpdate('notes', note, { pinned, isAlert })] }));
  };
}

/** The author's deletion is queued. The owner's goes through a function, and so needs a connection. */
export function deleteNote(note) {
  return async (dispatch, getState) => {
    const state = getState();
    if (note.authorId !== selectUserId(state)) {
      await dispatch(callForOpenStable('removeNote', { noteId: note.id }));
      return;
    }
    dispatch(
      saveEdit({ label: formatLabel(state, 'Delete', note.horseId), changes: [buildDelete('notes', note)] }),
    );
  };
}
