import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  Divider,
  FormCard,
  IconButton,
  Row,
  Text,
  TextField,
} from '../../../components/ui';
import { REGISTRATION_BODIES } from '../../../domain/horses/formSchema';
import { getMicrochipWarning } from '../../../domain/horses/microchip';
import { MAX_REGISTRATION_COUNT } from '../../../domain/horses/schema';
import { selectHorses } from '../../../store/horses/selectors';

function MicrochipField({ horseId }) {
  const microchip = useWatch({ name: 'microchip' });
  const otherHorses = useSelector(selectHorses).filter(({ id }) => id !== horseId);
  return (
    <TextField
      name="microchip"
      label="Microchip"
      warning={getMicrochipWarning(microchip, otherHorses)}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

function RegistrationFields({ index, onRemove }) {
  const { setValue } = useFormContext();
  const fieldPath = `registrationNumbers.${index}`;
  const body = useWatch({ name: `${fieldPath}.body` });
  return (
    <Column gap="md">
      <Divider />
      <Row gap="xs" align="flex-end">
        <Column isFlexible>
          <TextField name={`${fieldPath}.body`} label="Type or issuer" autoCorrect={false} />
        </Column>
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={`Remove registration ${index + 1}`}
          onPress={onRemove}
        />
      </Row>
      {body === '' && (
        <ChipRow>
          {REGISTRATION_BODIES.map((suggestion) => (
            <Chip
              key={suggestion}
              title={suggestion}
              onPress={() =>
                setValue(`${fieldPath}.body`, suggestion, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      )}
      <TextField
        name={`${fieldPath}.number`}
        label="Number"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Column>
  );
}

export function IdentificationFields({ horseId }) {
  const { fields, append, remove } = useFieldArray({ name: 'registrationNumbers' });
  return (
    <FormCard title="Identification">
      <MicrochipField horseId={horseId} />
      {fields.map((field, index) => (
        <RegistrationFields key={field.id} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_REGISTRATION_COUNT ? (
        <Button
          title="Add passport or registration"
          icon="plus"
          variant="plain"
          isCompact
          style={styles.addButton}
          onPress={() => append({ body: '', number: '' }, { shouldFocus: false })}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          A horse can have up to {MAX_REGISTRATION_COUNT} registrations.
        </Text>
      )}
    </FormCard>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start' } });
