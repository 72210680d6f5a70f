import XLSX from '@e965/xlsx/dist/xlsx.mini.min.js';
import { checkFileSize } from './limits';
import { readSpreadsheet } from './sheets';

function buildWorkbookFile(rowsBySheetName) {
  const workbook = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheetName)) {
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), name);
  }
  return { name: 'Horses.XLSX', bytes: new Uint8Array(XLSX.write(workbook, { type: 'array' })) };
}

test.each([
  ['a date in a month-first format', { t: 'n', v: 42463, z: 'm/d/yy' }, '2016-04-03'],
  ['a 15-digit number', { t: 'n', v: 528210004512377 }, '528210004512377'],
  [
    'a number that its format pads with zeros',
    { t: 'n', v: 40098100123456, z: '000000000000000' },
    '040098100123456',
  ],
])('an xlsx cell with %s is read exactly', (_description, cell, expectedText) => {
  const [{ rows }] = readSpreadsheet(
    buildWorkbookFile({
      Horses: [
        ['Name', 'Value'],
        ['Bella', cell],
      ],
    }),
  );

  expect(rows[1].cells).toEqual(['Bella', expectedText]);
});

test('the sheet that looks like a horse list comes first', () => {
  const file = buildWorkbookFile({
    Rugs: [
      ['Rug', 'Size'],
      ['Turnout', '6ft'],
    ],
    List: [
      ['Name', 'Sex'],
      ['Bella', 'Mare'],
    ],
  });

  expect(readSpreadsheet(file).map(({ name }) => name)).toEqual(['List', 'Rugs']);
});

test('a CSV file in another encoding is rejected and not misread', () => {
  const file = { name: 'horses.csv', bytes: Buffer.from('Name,Sex\nZoë,Mare', 'latin1') };

  expect(() => readSpreadsheet(file)).toThrow('horses.csv isn’t UTF-8 text.');
});

test('a truncated xlsx file is rejected', () => {
  const { name, bytes } = buildWorkbookFile({ Horses: [['Name', 'Sex']] });

  expect(() => readSpreadsheet({ name, bytes: bytes.slice(0, 500) })).toThrow('is damaged or has a password');
});

test('a file over 10 MB is rejected', () => {
  expect(() => checkFileSize(10 * 1024 * 1024 + 1)).toThrow('over 10 MB');
});
