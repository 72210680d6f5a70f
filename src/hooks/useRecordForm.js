import { useState } from 'react';
import { useSchemaForm } from './useSchemaForm';

/**
 * Returns the `form` that edits `record`, which is undefined for a new one, and `baseRecord`: the record
 * as it was when the form opened. Saving against it detects an edit that someone made in the meantime.
 */
export function useRecordForm({ record, schema, toFormValues, initialFields = {} }) {
  const [baseRecord] = useState(record);
  const form = useSchemaForm(schema, toFormValues(baseRecord ?? initialFields));
  return { form, baseRecord };
}
