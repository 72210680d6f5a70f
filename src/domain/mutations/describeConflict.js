import isEqual from 'fast-deep-equal';
import { isDelete } from '../records/changes';
import { COLLECTIONS } from '../records/collections';
import { getShortName, joinNames } from '../text/format';
import { toCalendarDate, toClockTime } from '../time/calendar';
import { formatShortDate } from '../time/format';
import { isConflictingChange } from './conflicts';
import { describeFields } from './describeFields';

function formatEditTime(instant, { timeZone, today }) {
  const date = toCalendarDate(instant, timeZone);
  const timeText = `at ${toClockTime(instant, timeZone)}`;
  return date === today ? timeText : `on ${formatShortDate(date, today)} ${timeText}`;
}

/** Returns the text of the prompt for `conflict`, covering every edit of its record in `mutations`. */
export function describeConflict({ conflict, mutations, context }) {
  const { collection, serverRecord } = conflict;
  const myChanges = mutations
    .flatMap(({ changes }) => changes)
    .filter((change) => isConflictingChange(change, conflict));
  const myFields = Object.assign({}, ...myChanges.map(({ changedFields }) => changedFields));
  const { baseRecord } = myChanges[0];
  const isMyDelete = myChanges.some(isDelete);

  const listDifferingFields = (fields) =>
    Object.keys(fields).filter((field) => !isEqual(fields[field], serverRecord[field]));
  const describeRecord = (record, fields) => describeFields({ collection, record, fields, context });
  const comparedFields = listDifferingFields(isMyDelete ? baseRecord : myFields);
  const myValues = describeRecord({ ...serverRecord, ...myFields }, comparedFields);
  const theirOtherFields = listDifferingFields(baseRecord).filter((field) => !(field in myFields));
  const theirOtherLabels = describeRecord(serverRecord, theirOtherFields).map(({ label }) =>
    label.toLowerCase(),
  );

  const editorName = context.isMember(serverRecord.updatedBy)
    ? getShortName(context.getRecordTitle('members', serverRecord.updatedBy))
    : 'Someone';
  const recordTitle = COLLECTIONS[collection].getTitle(baseRecord);

  return {
    editorName,
    summary: `${editorName} edited ${recordTitle} ${formatEditTime(serverRecord.updatedAt, context)}, before your change was sent.`,
    comparisons: describeRecord(serverRecord, comparedFields).map(({ field, label, text }, index) => ({
      field,
      label,
      myText: isMyDelete ? 'Deleted' : myValues[index].text,
      theirText: text,
    })),
    footnote:
      !isMyDelete && theirOtherLabels.length > 0
        ? `${editorName} also changed the ${joinNames(theirOtherLabels)}. That stays either way.`
        : null,
  };
}
