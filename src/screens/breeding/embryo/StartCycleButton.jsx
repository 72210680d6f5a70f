import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useHorseOptions } from '../../../components/horses/useHorseOptions';
import { Button, OptionSheet, useDeferredAction } from '../../../components/ui';
import { selectRecipientCandidates } from '../../../store/breeding/selectors';

/** Asks for the recipient of a stored `embryo`, then opens New Cycle with both filled in. */
export function StartCycleButton({ embryo }) {
  const navigation = useNavigation();
  const options = useHorseOptions(useSelector(selectRecipientCandidates));
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const { closeThenRun, handleHidden } = useDeferredAction(closeSheet);

  function openForm(mareId) {
    const initialFields = { mareId, method: 'embryoTransfer', sourceEmbryoId: embryo.id };
    closeThenRun(() => navigation.navigate('CycleEdit', { initialFields }));
  }

  return (
    <>
      <Button title="Start cycle from embryo" onPress={() => setIsOpen(true)} />
      <OptionSheet
        isVisible={isOpen}
        title="Recipient mare"
        options={options}
        emptyMessage="No mare is free. Add one, or close a mare’s active cycle first."
        onChange={openForm}
        onClose={closeSheet}
        onHidden={handleHidden}
      />
    </>
  );
}
