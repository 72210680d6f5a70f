import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { formatDate } from '../../../domain/time/format';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/theme';
import { Button } from '../Button';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

function PickerField({ mode, icon, formatValue, name, label, placeholder, hint, initialValue, isOptional }) {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const pickerValue = field.value ?? initialValue;
  const closePicker = useCallback(() => setIsOpen(false), []);

  function closeWithValue(value) {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <Field label={label} error={fieldState.error?.message} hint={hint}>
      <PickerButton
        label={label}
        text={field.value && formatValue(field.value)}
        placeholder={placeholder}
        icon={icon}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(!isOpen)}
        onClear={isOptional ? () => closeWithValue(null) : undefined}
      />
      {isOpen && (
        <>
          <DatePicker
            mode={mode}
            value={pickerValue}
            accentColor={colors.primary}
            colorScheme={colorScheme}
            onChange={field.onChange}
            onClose={closePicker}
          />
          <Button title="Done" variant="tonal" isCompact onPress={() => closeWithValue(pickerValue)} />
        </>
      )}
    </Field>
  );
}

/** Holds "YYYY-MM-DD" or null. While it is null, the picker opens at `initialValue`. */
export function DateField(fieldProps) {
  return (
    <PickerField
      mode="date"
      icon="calendar-blank-outline"
      placeholder="Choose a date"
      formatValue={formatDate}
      {...fieldProps}
    />
  );
}

/** Holds "HH:mm" or null. */
export function TimeField(fieldProps) {
  return (
    <PickerField
      mode="time"
      icon="clock-outline"
      placeholder="Choose a time"
      initialValue="09:00"
      formatValue={String}
      {...fieldProps}
    />
  );
}
