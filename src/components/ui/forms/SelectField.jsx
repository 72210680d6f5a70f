import { useState } from 'react';
import { useController } from 'react-hook-form';
import { joinNames } from '../../../domain/text/format';
import { OptionSheet } from '../modals/OptionSheet';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

const MAX_LISTED_LABELS = 3;

function formatSelection(labels) {
  const hiddenCount = labels.length - MAX_LISTED_LABELS;
  return joinNames(hiddenCount > 0 ? [...labels.slice(0, MAX_LISTED_LABELS), `${hiddenCount} more`] : labels);
}

/** Picks one of `options`, or several with `isMultiple`, in an `OptionSheet`, which gets the other props. */
export function SelectField({
  name,
  label,
  placeholder = 'Choose',
  hint,
  warning,
  options,
  isMultiple,
  isDisabled,
  ...sheetProps
}) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = new Set(isMultiple ? field.value : [field.value]);
  const selectedLabels = options
    .filter(({ value }) => selectedValues.has(value))
    .map((option) => option.label);

  return (
    <Field label={label} error={fieldState.error?.message} warning={warning} hint={hint}>
      <PickerButton
        label={label}
        text={formatSelection(selectedLabels)}
        placeholder={placeholder}
        icon="chevron-down"
        isInvalid={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        isMultiple={isMultiple}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
        {...sheetProps}
      />
    </Field>
  );
}
