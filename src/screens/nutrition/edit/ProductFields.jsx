import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import {
  Chip,
  ChipField,
  ChipRow,
  FormCard,
  SegmentedField,
  SwitchField,
  TextField,
} from '../../../components/ui';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { suggestProducts } from '../../../domain/nutrition/products';
import { FEED_KIND_LABELS, FEED_UNIT_LABELS } from '../../../domain/nutrition/schema';
import { selectProducts } from '../../../store/nutrition/selectors';

const SUGGESTED_FIELDS = ['product', 'kind', 'unit', 'isMedication'];

export function ProductFields() {
  const { setValue } = useFormContext();
  const [kind, text] = useWatch({ name: ['kind', 'product'] });
  const suggestions = suggestProducts(useSelector(selectProducts), { text, kind });

  function applySuggestion(item) {
    for (const field of SUGGESTED_FIELDS) {
      setValue(field, item[field], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormCard>
      <SegmentedField name="kind" label="Kind" isLabelHidden options={toOptions(FEED_KIND_LABELS)} />
      <TextField name="product" label="Product" autoCorrect={false} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((item) => (
            <Chip
              key={item.id}
              title={item.product}
              label={`Use ${item.product}`}
              onPress={() => applySuggestion(item)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        name="amount"
        label="Amount"
        placeholder="2, 0.5 or 1/2"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <ChipField name="unit" label="Unit" options={toOptions(FEED_UNIT_LABELS)} />
      {kind === 'supplement' && (
        <SwitchField
          name="isMedication"
          label="Medication"
          description="Ticked on its own, and never copied to another horse"
        />
      )}
    </FormCard>
  );
}
