import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

export function FieldMessage({ message, color = 'danger' }) {
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite" accessible>
      <Icon name="alert-circle-outline" size={17} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

/** Shows why the form's last submit failed. */
export function FormError() {
  const { errors } = useFormState();
  return errors.root ? <FieldMessage message={errors.root.message} /> : null;
}

const styles = StyleSheet.create({ message: { flex: 1 } });
