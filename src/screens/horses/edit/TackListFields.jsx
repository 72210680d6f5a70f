import { useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  Column,
  Divider,
  FormCard,
  IconButton,
  Row,
  SelectField,
  TextField,
} from '../../../components/ui';
import { toOptions } from '../../../domain/forms/inputSchemas';
import { toTackRow } from '../../../domain/tack/formSchema';
import { TACK_TYPE_LABELS } from '../../../domain/tack/schema';
import { SPACING } from '../../../theme/tokens';
import { CopyTackSheet } from '../tack/CopyTackSheet';

const TYPE_OPTIONS = toOptions(TACK_TYPE_LABELS);

function TackRowFields({ index, onRemove }) {
  const fieldPath = `tackRows.${index}`;
  return (
    <Column gap="md">
      <Row gap="sm" align="flex-end">
        <Column isFlexible>
          <SelectField name={`${fieldPath}.type`} label="Type" options={TYPE_OPTIONS} />
        </Column>
        <Column isFlexible>
          <TextField name={`${fieldPath}.size`} label="Size" autoCorrect={false} />
        </Column>
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={`Remove tack item ${index + 1}`}
          onPress={onRemove}
        />
      </Row>
      <TextField name={`${fieldPath}.description`} label="Description" />
      <Divider />
    </Column>
  );
}

export function TackListFields({ horseId }) {
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'tackRows' });
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const appendItems = (tackItems) => append(tackItems.map(toTackRow), { shouldFocus: false });

  return (
    <FormCard title="Tack">
      {fields.map((field, index) => (
        <TackRowFields key={field.id} index={index} onRemove={() => remove(index)} />
      ))}
      <Row isWrapping style={styles.buttons}>
        <Button title="Add tack" icon="plus" variant="plain" isCompact onPress={() => appendItems([{}])} />
        <Button
          title="Copy from another horse"
          icon="content-copy"
          variant="plain"
          isCompact
          onPress={() => setIsCopySheetOpen(true)}
        />
      </Row>
      <CopyTackSheet
        isVisible={isCopySheetOpen}
        horseId={horseId}
        getExistingItems={() => getValues('tackRows')}
        onCopy={appendItems}
        onClose={() => setIsCopySheetOpen(false)}
      />
    </FormCard>
  );
}

const styles = StyleSheet.create({ buttons: { columnGap: SPACING.xl } });
