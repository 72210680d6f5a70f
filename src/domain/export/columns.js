// A column is [heading, getValue(record, context)]. `context` is { timeZone, getRecord(collection, id) }.
import { COLLECTIONS } from '../records/collections';
import { toCalendarDate, toClockTime } from '../time/calendar';

export function getRecordTitle(collection, id, context) {
  const record = context.getRecord(collection, id);
  return (record && COLLECTIONS[collection].getTitle(record)) ?? null;
}

export function defineColumn(heading, field) {
  return [heading, (record) => record[field]];
}

export function defineLabelColumn(heading, field, labels) {
  return [heading, (record) => labels[record[field]]];
}

/** The instant is written in the stable's time zone, as "2027-01-09 07:30". */
export function defineInstantColumn(heading, field) {
  return [
    heading,
    ({ [field]: instant }, { timeZone }) =>
      instant && `${toCalendarDate(instant, timeZone)} ${toClockTime(instant, timeZone)}`,
  ];
}

/** `field` holds one id or a list of ids in `collection`. */
export function defineReferenceColumn(heading, field, collection) {
  const listTitles = (record, context) =>
    [record[field]].flat().map((id) => getRecordTitle(collection, id, context));
  return [heading, (record, context) => listTitles(record, context).filter(Boolean).join(', ')];
}

/** The current name of a linked horse, or else the typed one. */
export function defineParentColumn(heading, idField, nameField) {
  return [
    heading,
    (record, context) => getRecordTitle('horses', record[idField], context) ?? record[nameField],
  ];
}

export const HORSE_COLUMN = defineReferenceColumn('Horse', 'horseId', 'horses');
