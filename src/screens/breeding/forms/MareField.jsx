import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { useHorseOptions } from '../../../components/horses/useHorseOptions';
import { Button, SelectField } from '../../../components/ui';
import { useDiscardForm } from '../../../hooks/useDiscardForm';
import { selectActiveCycle, selectActiveCycleError, selectMares } from '../../../store/breeding/selectors';

/** Picks the mare of a new cycle. If she has an active one, it says so and links to it. */
export function MareField({ label }) {
  const navigation = useNavigation();
  const discardForm = useDiscardForm();
  const mareId = useWatch({ name: 'mareId' });
  const activeCycle = useSelector((state) => selectActiveCycle(state, mareId));
  const warning = useSelector((state) => selectActiveCycleError(state, mareId));
  const options = useHorseOptions(useSelector(selectMares));

  return (
    <>
      <SelectField
        name="mareId"
        label={label}
        options={options}
        warning={warning}
        emptyMessage="Add a mare in Horses first."
      />
      {activeCycle && (
        <Button
          title="Open her cycle"
          variant="tonal"
          isCompact
          onPress={() => discardForm(() => navigation.replace('CycleDetail', { cycleId: activeCycle.id }))}
        />
      )}
    </>
  );
}
