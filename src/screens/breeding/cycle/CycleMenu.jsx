import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionSheet, ConfirmDialog, IconButton } from '../../../components/ui';
import { isSourceTransfer } from '../../../domain/breeding/changes';
import { getLatestEvent, TRANSITION_BY_EVENT_TYPE } from '../../../domain/breeding/cycles';
import { BREEDING_EVENT_LABELS, CYCLE_STATUS_LABELS } from '../../../domain/breeding/schema';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { closeCycle, deleteCycle, undoLatestEvent } from '../../../store/breeding/thunks';

// A prompt holds the text of a confirmation, and `createThunk(cycleId)` for the action that it confirms.
const CLOSE_PROMPT = {
  title: 'Close this cycle?',
  message: 'Its record stays and the mare can start another. A closed cycle can’t be reopened.',
  confirmTitle: 'Close cycle',
  createThunk: closeCycle,
};

const DELETE_PROMPT = {
  title: 'Delete this cycle?',
  message: 'It will be removed from the mare’s record.',
  confirmTitle: 'Delete',
  createThunk: deleteCycle,
  isDeletingCycle: true,
};

function describeUndo(event, cycle) {
  if (isSourceTransfer(event, cycle)) {
    return 'This cycle will be deleted and the embryo returned to storage.';
  }
  const transition = TRANSITION_BY_EVENT_TYPE[event.type];
  if (transition?.to === cycle.status) {
    return `The event and its notes will be removed, and the cycle goes back to “${CYCLE_STATUS_LABELS[transition.from]}”.`;
  }
  return `The event and its ${event.type === 'embryoFlushed' ? 'embryos' : 'notes'} will be removed.`;
}

function buildUndoPrompt(event, cycle) {
  return {
    title: `Undo “${BREEDING_EVENT_LABELS[event.type]}”?`,
    message: describeUndo(event, cycle),
    confirmTitle: 'Undo event',
    createThunk: (cycleId) => undoLatestEvent(cycleId, event.id),
    isDeletingCycle: isSourceTransfer(event, cycle),
  };
}

export function CycleMenu({ details: { cycle, events } }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const [prompt, setPrompt] = useState(null);
  const latestEvent = getLatestEvent(events);

  const [confirmPrompt] = useAsyncAction(() => {
    dispatch(prompt.createThunk(cycle.id));
    if (prompt.isDeletingCycle) {
      navigation.goBack();
    }
  });

  const actions = [
    !cycle.sourceEmbryoId && {
      title: 'Edit cycle',
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('CycleEdit', { cycleId: cycle.id }),
    },
    latestEvent && {
      title: 'Undo latest event',
      subtitle: BREEDING_EVENT_LABELS[latestEvent.type],
      icon: 'undo',
      onPress: () => setPrompt(buildUndoPrompt(latestEvent, cycle)),
    },
    cycle.status !== 'closed' && {
      title: 'Close this cycle',
      subtitle: cycle.status === 'open' ? 'Also for a mare that didn’t take' : undefined,
      icon: 'archive-outline',
      onPress: () => setPrompt(CLOSE_PROMPT),
    },
    !latestEvent && {
      title: 'Delete cycle',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setPrompt(DELETE_PROMPT),
    },
  ];

  return (
    <>
      <IconButton icon="dots-horizontal" label="Cycle options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        title="Breeding cycle"
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
      <ConfirmDialog
        {...prompt}
        isVisible={prompt !== null}
        isDestructive
        onConfirm={confirmPrompt}
        onClose={() => setPrompt(null)}
      />
    </>
  );
}
