import isEqual from 'fast-deep-equal';
import { groupByKey } from '../arrays';
import { UserFacingError } from '../errors';
import { toSearchKey } from '../text/search';
import { getToday } from '../time/calendar';
import { detectDateOrder } from './birthDates';
import { findHeaderRow, matchColumns } from './columns';
import { checkRowCount } from './limits';
import { listMissingFields, parseRow } from './parseRow';
import { readCsvRows } from './sheets';
import { buildSexVocabulary } from './vocabulary';

/** Splits the `rows` of a sheet into `{ headings, dataRows, columnFields }`. A repeated header is omitted. */
export function readTable(rows) {
  if (rows.length === 0) {
    throw new UserFacingError('This file is empty.');
  }
  const header = findHeaderRow(rows);
  const dataRows = rows.filter(
    ({ rowNumber, cells }) => rowNumber > header.rowNumber && !isEqual(cells, header.cells),
  );
  checkRowCount(dataRows.length);
  return { headings: header.cells, dataRows, columnFields: matchColumns(header.cells) };
}

/** Returns the function that parses one of the `table`'s rows, with what its whole columns prove. */
export function createRowParser(table, { today, answers }) {
  const { columnFields, dataRows } = table;
  const getText = (row, field) => row.cells[columnFields.indexOf(field)] ?? '';
  const listTexts = (field) => [...new Set(dataRows.map((row) => getText(row, field)))];
  const context = {
    today,
    answers,
    columnFields,
    dateOrder: detectDateOrder(listTexts('dateOfBirth')),
    sexVocabulary: buildSexVocabulary(new Set(listTexts('sex').map(toSearchKey))),
  };
  return (row) => ({ rowNumber: row.rowNumber, name: getText(row, 'name'), ...parseRow(row.cells, context) });
}

/** Collects parsed rows. Each question appears once, and rows that are equal in every field give one horse. */
export function summariseRows(parsedRows) {
  const horses = parsedRows.map(({ horse }) => horse).filter(Boolean);
  const questions = parsedRows.flatMap(({ rowNumber, questions }) =>
    questions.map((question) => ({ question, rowNumber })),
  );
  return {
    horses: [...groupByKey(horses, (horse) => JSON.stringify(horse)).values()].map(([horse]) => horse),
    ambiguities: [...groupByKey(questions, ({ question }) => question.id).values()].map((group) => ({
      ...group[0].question,
      rowNumbers: group.map(({ rowNumber }) => rowNumber),
    })),
    validationErrors: parsedRows.flatMap(({ rowNumber, name, errors }) =>
      errors.map((error) => ({ rowNumber, name, ...error })),
    ),
  };
}

/**
 * Parses a CSV horse list. Returns the `horses` of the valid rows, the `ambiguities` that `answers` has not
 * settled, and the `validationErrors`. An error in the file as a whole has the `rowNumber` null.
 */
export function parseHorseCsv(text, { today = getToday('UTC'), answers = {} } = {}) {
  try {
    const table = readTable(readCsvRows(text));
    const [missingField] = listMissingFields(table.columnFields);
    if (missingField) {
      throw new UserFacingError(`No column holds the ${missingField}.`);
    }
    return summariseRows(table.dataRows.map(createRowParser(table, { today, answers })));
  } catch (error) {
    if (!(error instanceof UserFacingError)) {
      throw error;
    }
    return {
      horses: [],
      ambiguities: [],
      validationErrors: [{ rowNumber: null, field: null, message: error.message }],
    };
  }
}
