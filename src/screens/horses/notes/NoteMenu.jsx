import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionSheet, ConfirmDialog } from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { deleteNote, setNotePinned } from '../../../store/notes/thunks';
import { selectIsOwner, selectIsOnline, selectUserId } from '../../../store/session/selectors';

/** The actions on `note`, shown while it is defined. Those on someone else's note need a connection. */
export function NoteMenu({ note, onClose }) {
  const navigation = useNavigation();
  const [runThunk] = useAsyncAction(useDispatch());
  const isAuthor = useSelector(selectUserId) === note?.authorId;
  const isOwner = useSelector(selectIsOwner);
  const isOnline = useSelector(selectIsOnline);
  const [noteToDelete, setNoteToDelete] = useState(null);

  function listActions() {
    const availability = isAuthor || isOnline ? {} : { isDisabled: true, subtitle: 'Needs a connection' };
    return [
      {
        ...availability,
        title: note.pinned ? 'Unpin' : 'Pin to profile',
        icon: note.pinned ? 'pin-off-outline' : 'pin-outline',
        onPress: () => runThunk(setNotePinned(note, { pinned: !note.pinned })),
      },
      {
        ...availability,
        title: note.isAlert ? 'Clear the alert' : 'Pin as an alert',
        icon: note.isAlert ? 'alert-remove-outline' : 'alert-outline',
        onPress: () => runThunk(setNotePinned(note, { pinned: true, isAlert: !note.isAlert })),
      },
      isAuthor && {
        title: 'Edit note',
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('NoteEdit', { horseId: note.horseId, noteId: note.id }),
      },
      (isAuthor || isOwner) && {
        ...availability,
        title: 'Delete note',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => setNoteToDelete(note),
      },
    ];
  }

  return (
    <>
      <ActionSheet
        isVisible={Boolean(note)}
        title="Note"
        actions={note ? listActions() : []}
        onClose={onClose}
      />
      <ConfirmDialog
        isVisible={noteToDelete !== null}
        title="Delete this note?"
        message={`The note${noteToDelete?.mediaId ? ' and its photo' : ''} will be deleted for everyone.`}
        confirmTitle="Delete"
        isDestructive
        onConfirm={() => runThunk(deleteNote(noteToDelete))}
        onClose={() => setNoteToDelete(null)}
      />
    </>
  );
}
