import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Chip, ChipField, ChipRow, FormCard, TextField } from '../../../components/ui';
import { toggleItem } from '../../../domain/arrays';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { formatHeight, parseHeight } from '../../../domain/horses/height';
import { HORSE_STATUS_LABELS } from '../../../domain/horses/schema';
import { splitTags } from '../../../domain/horses/tags';
import { selectHorseTags } from '../../../store/horses/selectors';

function HeightField() {
  const { value: heightCm } = parseHeight(useWatch({ name: 'heightCm' }));
  return (
    <TextField
      name="heightCm"
      label="Height"
      hint={heightCm ? formatHeight(heightCm) : 'In hands or centimetres: 16.2 or 168.'}
      keyboardType="decimal-pad"
    />
  );
}

function TagsField() {
  const { setValue } = useFormContext();
  const stableTags = useSelector(selectHorseTags);
  const tags = splitTags(useWatch({ name: 'tags' }));
  const toggleTag = (tag) => setValue('tags', toggleItem(tags, tag).join(', '), { shouldDirty: true });
  return (
    <>
      <TextField name="tags" label="Tags" hint="Separate tags with commas." />
      {stableTags.length > 0 && (
        <ChipRow>
          {stableTags.map((tag) => (
            <Chip key={tag} title={tag} isSelected={tags.includes(tag)} onPress={() => toggleTag(tag)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

export function DetailFields() {
  return (
    <>
      <FormCard title="Description">
        <TextField name="breed" label="Breed" autoCapitalize="words" />
        <TextField name="colour" label="Colour" />
        <HeightField />
      </FormCard>
      <FormCard title="At the stable">
        <ChipField name="status" label="Status" options={toOptions(HORSE_STATUS_LABELS)} />
        <TextField name="stallName" label="Stall" hint="The feed round follows stall order." />
        <TagsField />
      </FormCard>
    </>
  );
}
