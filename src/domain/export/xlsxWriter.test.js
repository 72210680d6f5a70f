import XLSX from '@e965/xlsx/dist/xlsx.mini.min.js';
import { createXlsxWriter } from './xlsxWriter';

/** Writes `rows` under one heading and returns the rows that SheetJS reads, by sheet name. */
function writeAndRead(rows, maxRowCount) {
  const writer = createXlsxWriter(maxRowCount);
  writer.openSheet({ name: 'Log', headings: ['Value'], columnWidths: [10] });
  writer.addRows(rows);
  const { Sheets } = XLSX.read(writer.closeFile(), { type: 'array' });
  return Object.fromEntries(
    Object.entries(Sheets).map(([name, sheet]) => [name, XLSX.utils.sheet_to_json(sheet, { header: 1 })]),
  );
}

test.each(['</t> & <b>', 'bell\u0007', '_x0041_', 'two\nlines', 'Zoë 🐴', '007', 0, 1.5])(
  'the value %j is read back unchanged',
  (value) => {
    expect(writeAndRead([[value]])).toEqual({ Log: [['Value'], [value]] });
  },
);

test('rows past the limit continue on a numbered sheet', () => {
  expect(writeAndRead([[1], [2], [3]], 3)).toEqual({ Log: [['Value'], [1], [2]], 'Log 2': [['Value'], [3]] });
});
