import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { HorsePickerSheet } from '../../../components/horses/HorsePickerSheet';
import { Button } from '../../../components/ui';
import { selectRecipientCandidates } from '../../../store/breeding/selectors';

/** Asks for the recipient of a stored `embryo`, then opens New Cycle with both filled in. */
export function StartCycleButton({ embryo }) {
  const navigation = useNavigation();
  const mares = useSelector(selectRecipientCandidates);
  const [isOpen, setIsOpen] = useState(false);

  function openForm(mareId) {
    const initialFields = { mareId, method: 'embryoTransfer', sourceEmbryoId: embryo.id };
    navigation.navigate('CycleEdit', { initialFields });
  }

  return (
    <>
      <Button title="Start cycle from embryo" onPress={() => setIsOpen(true)} />
      <HorsePickerSheet
        isVisible={isOpen}
        title="Recipient mare"
        horses={mares}
        emptyMessage="No mare is free. Add one, or close a mare’s active cycle first."
        onSelect={openForm}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
