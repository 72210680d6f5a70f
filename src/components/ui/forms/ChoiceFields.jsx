import { useController } from 'react-hook-form';
import { toggleItem } from '../../../domain/arrays';
import { Chip, ChipGroup } from '../Chip';
import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';

/** Two to four short `options`, side by side. */
export function SegmentedField({ name, label, isLabelHidden, hint, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={isLabelHidden ? null : label} error={fieldState.error?.message} hint={hint}>
      <SegmentedControl label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** Up to about eight `options` as wrapping chips. With `isMultiple` the value is a list. */
export function ChipField({ name, label, hint, options, isMultiple }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} error={fieldState.error?.message} hint={hint}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            title={option.label}
            icon={option.icon}
            isSelected={isMultiple ? field.value.includes(option.value) : field.value === option.value}
            onPress={() => field.onChange(isMultiple ? toggleItem(field.value, option.value) : option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
