import { parseHorseCsv } from '.';

const TODAY = '2027-01-09';

const CLEAN_CSV = `Name,Sex,Date of birth,Breed,Colour,Height,Microchip,Sire,Dam,Damsire
Bella,Mare,2015-04-14,KWPN,Bay,168,528210004512377,Northgate,Odette,Valmont
Zoë du Pré,Mare,2023-05-30,Selle Français,Chestnut,160,040098100123456,Émir du Val,Ondine,Kaiser
"Casimir, Jr",Gelding,2018-03-02,Holsteiner,Grey,170,276020000654321,Clarion,Wanda,Corsair
`;

const SPREADSHEET_CSV = [
  '\ufeffHilltop horse list;;;;;;;;;;',
  ';;;;;;;;;;',
  'HORSE ;Gender;DOB;breed;Color;Height;Chip no.;Sire;Dam;Dam sire;Rugs',
  ' Bella ;M;14/04/2015;KWPN;Bay;16.2hh;528 210 004 512 377;Northgate;Odette;Valmont;4',
  ';;;;;;;;;;',
  'Zoë du Pré;filly;30/05/2023;Selle Français;Chestnut;160 cm;040-098-100-123-456;Émir du Val;Ondine;Kaiser;9',
  'Casimir, Jr;G;02/03/2018;Holsteiner;Grey;1,70 m;276020000654321;Clarion;Wanda;Corsair;2',
].join('\r\n');

/** Parses one mare whose column `heading` holds `text`. */
function parseCell(heading, text, answers) {
  return parseHorseCsv(`Name;Sex;${heading}\nAster;Mare;${text}`, { today: TODAY, answers });
}

function parseSexes(words, answers) {
  return parseHorseCsv(['Name,Sex', ...words.map((word, index) => `Horse ${index},${word}`)].join('\n'), {
    answers,
  });
}

test('a clean file gives every field, and a microchip keeps its leading zero', () => {
  expect(parseHorseCsv(CLEAN_CSV).horses[1]).toMatchObject({
    name: 'Zoë du Pré',
    sex: 'mare',
    dateOfBirth: '2023-05-30',
    breed: 'Selle Français',
    colour: 'Chestnut',
    heightCm: 160,
    microchip: '040098100123456',
    sireName: 'Émir du Val',
    damName: 'Ondine',
    damsireName: 'Kaiser',
  });
});

test.each([
  ['as a spreadsheet saves it', SPREADSHEET_CSV],
  ['with a title that has no separator', `Horses\n\n${CLEAN_CSV}`],
  ['with tabs', SPREADSHEET_CSV.replaceAll(';', '\t')],
  ['with its rows and header repeated', CLEAN_CSV + CLEAN_CSV],
])('a file %s gives the same result as the clean one', (_description, text) => {
  expect(parseHorseCsv(text)).toEqual({
    horses: parseHorseCsv(CLEAN_CSV).horses,
    ambiguities: [],
    validationErrors: [],
  });
});

test.each([
  '14/04/2015',
  '4/14/15',
  '14.4.2015',
  '14-Apr-15',
  'April 14th, 2015',
  'Tuesday 14 April 2015',
  '2015/04/14',
  '2015-04-14T00:00:00',
  '20150414',
  '42108',
])('the date %s is 14 April 2015', (text) => {
  expect(parseCell('Born', text).horses[0].dateOfBirth).toBe('2015-04-14');
});

test.each(['2012', 'May 2012'])('the birth %s gives a year and no date', (text) => {
  expect(parseCell('Born', text).horses[0]).toMatchObject({ birthYear: 2012, dateOfBirth: null });
});

test('a date with two readings is asked about and not imported', () => {
  expect(parseCell('Born', '03/04/2016')).toMatchObject({
    horses: [],
    ambiguities: [{ prompt: 'Is 03/04/2016 in March or April?', rowNumbers: [2] }],
  });
});

test('the answer to the date question decides the reading', () => {
  expect(parseCell('Born', '03/04/2016', { dateOrder: 'monthFirst' }).horses[0].dateOfBirth).toBe(
    '2016-03-04',
  );
});

test('M beside F is asked about once for all its rows', () => {
  expect(parseSexes(['M', 'F', 'm']).ambiguities).toMatchObject([
    { prompt: 'Which sex is “M”?', rowNumbers: [2, 4] },
  ]);
});

test('S beside the German W is asked about', () => {
  expect(parseSexes(['S', 'W']).ambiguities.map(({ id }) => id)).toEqual(['sex:s', 'sex:w']);
});

test('the answer for an unknown word sets the sex', () => {
  expect(parseSexes(['Male'], { 'sex:male': 'gelding' }).horses[0].sex).toBe('gelding');
});

test('a 14-digit microchip is not imported without an answer', () => {
  expect(parseCell('Chip', '40098100123456').horses).toEqual([]);
});

test('a 14-digit microchip gets its leading zero back after an answer', () => {
  expect(parseCell('Chip', '40098100123456', { microchipPrefix: '0' }).horses[0].microchip).toBe(
    '040098100123456',
  );
});

test.each(["'528210004512377", '528210004512377.0', '528,210,004,512,377'])(
  'the microchip %s keeps its 15 digits',
  (text) => {
    expect(parseCell('Chip', text).horses[0].microchip).toBe('528210004512377');
  },
);

test('the second name of a short pedigree goes where the answer says', () => {
  expect(parseCell('Breeding', 'Frankel x Kind', { shortPedigree: 'd' }).horses[0]).toMatchObject({
    sireName: 'Frankel',
    damName: 'Kind',
    damsireName: null,
  });
});

test.each([
  ['Microchip', '9.85E+14', 'was damaged by the spreadsheet'],
  ['Height', '16.5hh', 'isn’t a possible height'],
  ['Born', '31/02/2015', 'isn’t a date or a year'],
  ['Born', '2027-06-01', 'is in the future'],
  ['Breed', 'x'.repeat(61), 'longer than 60 characters'],
  ['Breed', '#REF!', 'shows the error #REF!'],
  ['Breed', 'Cob;extra', 'more cells than there are headings'],
])('%s %s is reported with its row and cause', (heading, text, cause) => {
  expect(parseCell(heading, text)).toMatchObject({
    horses: [],
    validationErrors: [{ rowNumber: 2, message: expect.stringContaining(cause) }],
  });
});

test('a row number counts the title and the empty rows', () => {
  expect(parseHorseCsv('List\n\nName,Sex\n\nDamson,').validationErrors).toEqual([
    { rowNumber: 5, name: 'Damson', field: 'sex', message: 'The sex is missing.' },
  ]);
});

test('a name that looks like a formula is a name', () => {
  expect(parseHorseCsv('Name,Sex\n=Fern,Mare').horses[0].name).toBe('=Fern');
});

test.each([
  ['is empty', '', 'This file is empty.'],
  ['has no sex column', 'Name,Breed\nBella,KWPN', 'No column holds the sex.'],
  ['has an unclosed quotation mark', 'Name,Sex\n"Bella,Mare\nEmber,Mare', 'Row 2 has a quotation mark'],
  ['has 2,001 rows', `Name,Sex${'\nBella,Mare'.repeat(2001)}`, 'up to 2,000 horses'],
])('a file that %s is rejected as a whole', (_description, text, message) => {
  expect(parseHorseCsv(text)).toMatchObject({
    horses: [],
    validationErrors: [{ rowNumber: null, message: expect.stringContaining(message) }],
  });
});
