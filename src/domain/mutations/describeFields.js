import { COLLECTIONS } from '../records/collections';
import { formatDate, formatInstant } from '../time/format';

const EMPTY_TEXT = 'Not set';

function formatScalar(value, { field, displayField, record, context }) {
  if (displayField.formatValue) {
    return displayField.formatValue(value, record);
  }
  if (displayField.valueLabels) {
    return displayField.valueLabels[value];
  }
  if (displayField.collection) {
    return context.getRecordTitle(displayField.collection, value);
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (field.endsWith('At')) {
    return formatInstant(value, context);
  }
  return /^date|Date$/.test(field) ? formatDate(value) : String(value);
}

function formatFieldValue(value, options) {
  if (value === null || value === undefined) {
    return '';
  }
  const isFormattedPerElement = Array.isArray(value) && !options.displayField.formatValue;
  return isFormattedPerElement
    ? value.map((element) => formatScalar(element, options)).join(', ')
    : formatScalar(value, options);
}

/**
 * Returns `{ field, label, text, isEmpty }` for each of `fields` that `collection` displays.
 * `context` is `{ timeZone, today, getRecordTitle(collection, id) }`.
 */
export function describeFields({ collection, record, fields, context }) {
  const { displayFields = {} } = COLLECTIONS[collection];
  return Object.entries(displayFields)
    .filter(([field]) => fields.includes(field))
    .map(([field, displayField]) => {
      const text = formatFieldValue(record[field], { field, displayField, record, context });
      return { field, label: displayField.label, text: text || EMPTY_TEXT, isEmpty: !text };
    });
}
