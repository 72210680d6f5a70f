import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { ParentSuggestions } from '../../../components/horses/ParentSuggestions';
import { Chip, ChipRow, TextField } from '../../../components/ui';
import { selectHorses } from '../../../store/horses/selectors';

const MAX_CHIP_COUNT = 8;

/** A typed name in `nameField`. Choosing a horse of the stable also sets `idField`: names alone never link. */
export function SireField({ idField, nameField, label }) {
  const { setValue, formState } = useFormContext();
  const [sireId, sireName] = useWatch({ name: [idField, nameField] });
  const stallions = useSelector(selectHorses).filter(
    ({ sex, status }) => sex === 'stallion' && status !== 'sold',
  );

  function setSire({ name, horseId }) {
    setValue(idField, horseId, { shouldDirty: true });
    setValue(nameField, name, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  return (
    <>
      <TextField
        name={nameField}
        label={label}
        placeholder="Any name, or one of your horses"
        hint={sireId && 'Linked to this horse’s profile and pedigree.'}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(name) => setSire({ name, horseId: null })}
      />
      {sireName === '' && stallions.length > 0 && (
        <ChipRow>
          {stallions.slice(0, MAX_CHIP_COUNT).map(({ id, name }) => (
            <Chip
              key={id}
              title={name}
              label={`Link ${name}`}
              onPress={() => setSire({ name, horseId: id })}
            />
          ))}
        </ChipRow>
      )}
      {!sireId && <ParentSuggestions side="s" query={sireName} onSelect={setSire} />}
    </>
  );
}
