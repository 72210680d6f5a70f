import { useController } from 'react-hook-form';
import { useHorseOptions } from '../horses/useHorseOptions';
import { Button, Row, SelectField } from '../ui';

/**
 * Picks the form field `name` from `horses`. "Select all" adds `bulkHorses`, and `children` are further
 * buttons beside it.
 */
export function HorsesField({
  name = 'horseIds',
  horses,
  bulkHorses = horses,
  label = 'Horses',
  children,
  ...fieldProps
}) {
  const { field } = useController({ name });
  const allIds = [...new Set([...field.value, ...bulkHorses.map(({ id }) => id)])];
  const isAllSelected = allIds.length === field.value.length;

  const header = (
    <Row gap="sm" isWrapping>
      {allIds.length > 0 && (
        <Button
          title={isAllSelected ? 'Select none' : 'Select all'}
          variant="tonal"
          isCompact
          onPress={() => field.onChange(isAllSelected ? [] : allIds)}
        />
      )}
      {children}
    </Row>
  );
  return (
    <SelectField
      name={name}
      label={label}
      options={useHorseOptions(horses)}
      isMultiple
      header={header}
      {...fieldProps}
    />
  );
}
