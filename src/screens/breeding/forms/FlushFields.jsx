import { useFieldArray, useFormContext } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Button, FormCard, IconButton, SwitchField, Text, TextField } from '../../../components/ui';
import { suggestEmbryoLabel } from '../../../domain/breeding/embryoLabels';
import { MAX_FLUSH_EMBRYO_COUNT } from '../../../domain/breeding/formSchema';
import { selectEmbryos } from '../../../store/breeding/selectors';
import { EmbryoAgeField } from './EmbryoAgeField';

export function FlushFields({ donorName }) {
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'embryos' });
  const existingEmbryos = useSelector(selectEmbryos);

  function addEmbryo() {
    const usedLabels = [...existingEmbryos, ...getValues('embryos')].map(({ label }) => label);
    append(
      { label: suggestEmbryoLabel({ donorName, date: getValues('date'), usedLabels }) },
      { shouldFocus: false },
    );
  }

  return (
    <FormCard title="Embryos recovered">
      {fields.length === 0 && <Text color="textMuted">None. Add each embryo that the flush produced.</Text>}
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          name={`embryos.${index}.label`}
          label={`Label of embryo ${index + 1}`}
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={
            <IconButton
              icon="close"
              variant="plain"
              label={`Remove embryo ${index + 1}`}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_FLUSH_EMBRYO_COUNT ? (
        <Button title="Add an embryo" icon="plus" variant="tonal" isCompact onPress={addEmbryo} />
      ) : (
        <Text color="textMuted">A flush can have up to {MAX_FLUSH_EMBRYO_COUNT} embryos.</Text>
      )}
      {fields.length > 0 && <EmbryoAgeField />}
      <SwitchField
        name="isClosingCycle"
        label="Close the donor’s cycle"
        description={`${donorName} can then start another`}
      />
    </FormCard>
  );
}
