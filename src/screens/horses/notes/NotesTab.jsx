import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, EmptyState, SkeletonList } from '../../../components/ui';
import { usePagedItems } from '../../../hooks/usePagedItems';
import { selectHorseNotes } from '../../../store/notes/selectors';
import { selectIsLoaded } from '../../../store/records/selectors';
import { selectIsStaff, selectUserId } from '../../../store/session/selectors';
import { NoteCard } from './NoteCard';
import { NoteMenu } from './NoteMenu';

export function NotesTab({ horseId }) {
  const navigation = useNavigation();
  const notes = useSelector((state) => selectHorseNotes(state, horseId));
  const isLoaded = useSelector((state) => selectIsLoaded(state, 'notes'));
  const isStaff = useSelector(selectIsStaff);
  const userId = useSelector(selectUserId);
  const { visibleItems, showNextPage } = usePagedItems(notes);
  const [menuNoteId, setMenuNoteId] = useState(null);
  const addNote = () => navigation.navigate('NoteEdit', { horseId });

  if (notes.length === 0) {
    return isLoaded ? (
      <EmptyState
        isInline
        title="No notes yet"
        message="Keep vet visits, training and anything the team should know here."
      >
        <Button title="Add a note" icon="plus" onPress={addNote} />
      </EmptyState>
    ) : (
      <SkeletonList rowCount={3} imageSize={36} />
    );
  }

  return (
    <>
      <Button title="Add a note" icon="plus" variant="tonal" onPress={addNote} />
      {visibleItems.map((note) => (
        <NoteCard
          key={note.id}
          note={note}
          onOpenMenu={isStaff || note.authorId === userId ? setMenuNoteId : undefined}
        />
      ))}
      {showNextPage && <Button title="Show older notes" variant="secondary" onPress={showNextPage} />}
      <NoteMenu note={notes.find(({ id }) => id === menuNoteId)} onClose={() => setMenuNoteId(null)} />
    </>
  );
}
