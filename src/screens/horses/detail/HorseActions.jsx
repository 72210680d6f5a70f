import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionSheet, ConfirmDialog, IconButton } from '../../../components/ui';
import { getChannel } from '../../../domain/chat/channels';
import { usePrint } from '../../../hooks/usePrint';
import { useToast } from '../../../hooks/useToast';
import { deleteHorse } from '../../../store/horses/thunks';
import { selectIsOwner, selectIsStaff } from '../../../store/session/selectors';

const DELETE_MESSAGE = [
  'This also deletes the horse’s notes, tack, feed plan, photos, chat and open tasks, withdraws any sale listing and closes any breeding cycle. It can’t be undone.',
  'Done tasks, breeding history and pedigrees keep the name. To keep everything, mark the horse sold or retired instead.',
].join('\n\n');

/** The buttons at the right of Horse Detail's bar. `isCompact` leaves room for the title. */
export function HorseActions({ horse, isCompact }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { printHorseProfile, printStallCard } = usePrint();
  const isStaff = useSelector(selectIsStaff);
  const isOwner = useSelector(selectIsOwner);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  const openChat = () => navigation.navigate('ChatThread', { channel: getChannel(horse.id) });
  const hasChatButton = !isCompact || !isStaff;

  function handleDelete() {
    navigation.goBack();
    dispatch(deleteHorse(horse));
    showToast({ message: `${horse.name} deleted` });
  }

  const actions = [
    !hasChatButton && { title: 'Open chat', icon: 'chat-outline', onPress: openChat },
    { title: 'Print profile', icon: 'printer-outline', onPress: () => printHorseProfile(horse.id) },
    { title: 'Print stall card', icon: 'card-text-outline', onPress: () => printStallCard(horse.id) },
    isOwner && {
      title: 'Delete horse',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setIsDeleteDialogOpen(true),
    },
  ];

  return (
    <>
      {hasChatButton && <IconButton icon="chat-outline" label="Open chat" onPress={openChat} />}
      {isStaff && (
        <IconButton
          icon="pencil-outline"
          label="Edit horse"
          onPress={() => navigation.navigate('HorseEdit', { horseId: horse.id })}
        />
      )}
      <IconButton icon="dots-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isVisible={isMenuOpen}
        title={horse.name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
      <ConfirmDialog
        isVisible={isDeleteDialogOpen}
        title={`Delete ${horse.name}?`}
        message={DELETE_MESSAGE}
        confirmTitle="Delete"
        isDestructive
        onConfirm={handleDelete}
        onClose={() => setIsDeleteDialogOpen(false)}
      />
    </>
  );
}
