import { useFieldArray, useFormContext } from 'react-hook-form';
import { Button, FormCard, IconButton, SwitchField, Text, TextField } from '../../../components/ui';
import { suggestEmbryoLabel } from '../../../domain/breeding/embryoLabels';
import { MAX_FLUSH_EMBRYO_COUNT } from '../../../domain/breeding/formSchema';
import { EmbryoAgeField } from './EmbryoAgeField';

export function FlushFields({ donorName, usedLabels }) {
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'embryos' });

  function addEmbryo() {
    const enteredLabels = getValues('embryos').map(({ label }) => label);
    const label = suggestEmbryoLabel({
      donorName,
      date: getValues('date'),
      usedLabels: [...usedLabels, ...enteredLabels],
    });
    append({ label }, { shouldFocus: false });
  }

  return (
    <FormCard title="Embryos recovered">
      {fields.length === 0 && <Text color="textMuted">The flush produced none.</Text>}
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
