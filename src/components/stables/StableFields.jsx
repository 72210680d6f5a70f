import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { listTimeZoneOptions } from '../../domain/time/timeZones';
import { SelectField, TextField } from '../ui';

export function StableFields() {
  const { getValues } = useFormContext();
  const [timeZoneOptions] = useState(() => listTimeZoneOptions(getValues('timeZone')));
  return (
    <>
      <TextField name="name" label="Stable name" autoCapitalize="words" />
      <SelectField
        name="timeZone"
        label="Time zone"
        options={timeZoneOptions}
        hint="Tasks and feeds follow this clock, wherever your team is."
      />
    </>
  );
}
