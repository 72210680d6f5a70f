// A sheet is { name, rows }. A row is { rowNumber, cells }, with trimmed text in each cell. Empty rows are omitted.
import XLSX from '@e965/xlsx/dist/xlsx.mini.min.js';
import Papa from 'papaparse';
import { sortByKey } from '../arrays';
import { UserFacingError } from '../errors';
import { countMatchedColumns, findHeaderRow, MAX_TITLE_ROW_COUNT } from './columns';
import { checkRowCount } from './limits';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 20_000;
// An export has far longer sheets of history. A list that reaches this row is over the import limit anyway.
const MAX_SCANNED_ROW_COUNT = 10_000;

function toRow(values, rowNumber) {
  const cells = values.map((value) =>
    value
      .replace(/[\u200b\u200e\u200f]/g, '')
      .replace(/[^\S\n]+/g, ' ')
      .trim()
      .normalize(),
  );
  return { rowNumber, cells };
}

function hasText(row) {
  return row.cells.some(Boolean);
}

function scoreRows(rows) {
  return rows.length > 0 ? countMatchedColumns(findHeaderRow(rows)) : -1;
}

/** A title above the header misleads Papa's own guess, so the delimiter that reveals the header wins. */
function chooseDelimiter(text) {
  return sortByKey(DELIMITERS, (delimiter) => {
    const rows = Papa.parse(text.slice(0, DELIMITER_SAMPLE_LENGTH), { delimiter })
      .data.map(toRow)
      .filter(hasText);
    const splitRowShare = rows.filter(({ cells }) => cells.length > 1).length / (rows.length + 1);
    return -(scoreRows(rows) + splitRowShare);
  })[0];
}

export function readCsvRows(text) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text.replace(/\r\n?/g, '\n'), {
    delimiter: chooseDelimiter(text),
    step({ data, errors }) {
      rowNumber += 1;
      if (errors.length > 0) {
        throw new UserFacingError(
          `Row ${rowNumber} has a quotation mark that isn’t closed. Correct it and try again.`,
        );
      }
      rows.push(...[toRow(data, rowNumber)].filter(hasText));
      checkRowCount(rows.length - MAX_TITLE_ROW_COUNT);
    },
  });
  return rows;
}

/** A date becomes ISO text. A number keeps all its digits, and the leading zeros that its format shows. */
function formatCell(cell, date1904) {
  if (cell?.t !== 'n') {
    return cell?.w ?? String(cell?.v ?? '');
  }
  if (XLSX.SSF.is_date(cell.z ?? '')) {
    return XLSX.SSF.format('yyyy-mm-dd', cell.v, { date1904 });
  }
  return /^0[\d ]+$/.test(cell.w) ? cell.w : String(cell.v);
}

function readWorkbookSheets(bytes) {
  const workbook = XLSX.read(bytes, {
    type: 'array',
    dense: true,
    sheetRows: MAX_SCANNED_ROW_COUNT,
    cellNF: true,
    cellFormula: false,
    cellHTML: false,
  });
  const date1904 = workbook.Workbook?.WBProps?.date1904;
  return workbook.SheetNames.map((name) => {
    const cellRows = workbook.Sheets[name]['!data'] ?? [];
    const columnCount = cellRows.reduce((count, cells) => Math.max(count, cells.length), 0);
    const formatCells = (cells) =>
      Array.from({ length: columnCount }, (_, index) => formatCell(cells[index], date1904));
    return {
      name,
      rows: cellRows.map((cells, index) => toRow(formatCells(cells), index + 1)).filter(hasText),
    };
  });
}

function readSheets({ name, bytes }) {
  const isWorkbook = /\.xls[xm]$/i.test(name);
  try {
    return isWorkbook
      ? readWorkbookSheets(bytes)
      : [{ name, rows: readCsvRows(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) }];
  } catch (error) {
    if (error instanceof UserFacingError) {
      throw error;
    }
    const problem = isWorkbook ? 'is damaged or has a password' : 'isn’t UTF-8 text';
    throw new UserFacingError(`${name} ${problem}. Save it again as Excel (.xlsx) or “CSV UTF-8”.`, {
      cause: error,
    });
  }
}

/** Returns the sheets of the CSV or xlsx `file` that have rows, the one most like a horse list first. */
export function readSpreadsheet(file) {
  const sheets = readSheets(file).filter(({ rows }) => rows.length > 1);
  if (sheets.length === 0) {
    throw new UserFacingError(
      `${file.name} has no horses in it. It needs a row of headings and a row per horse.`,
    );
  }
  return sortByKey(sheets, ({ rows }) => -scoreRows(rows));
}
