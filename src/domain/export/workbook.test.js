import XLSX from '@e965/xlsx/dist/xlsx.mini.min.js';
import * as factories from '../../../test/support/factories';
import { exportWorkbook } from '../../../test/support/workbook';
import { createRowParser, readTable, summariseRows } from '../horseImport';
import { readSpreadsheet } from '../horseImport/sheets';
import { COLLECTION_NAMES } from '../records/collections';
import { getContent } from '../records/records';
import { EXPORT_SHEETS } from './workbook';

const { buildHorse, buildMember } = factories;

async function exportSheet(sheetName, records) {
  const bytes = await exportWorkbook(
    { horses: [buildHorse()], members: [buildMember()], ...records },
    'Europe/Amsterdam',
  );
  return XLSX.read(bytes, { type: 'array' }).Sheets[sheetName];
}

test('every collection except invitations and channel previews has a sheet', () => {
  const exportedNames = EXPORT_SHEETS.map(({ collection }) => collection);

  expect(COLLECTION_NAMES.filter((name) => !exportedNames.includes(name))).toEqual([
    'invitations',
    'channels',
  ]);
});

test('the horse sheet imports with equal values', async () => {
  const horses = [
    buildHorse({
      id: 'fern',
      name: '=Fern',
      birthYear: 2012,
      breedingOnly: true,
      status: 'retired',
      sireName: 'Unknown',
    }),
    buildHorse({
      id: 'zoe',
      name: 'Zoë, "Jr"',
      sex: 'gelding',
      status: 'forSale',
      dateOfBirth: '2016-04-03',
      breed: 'Selle Français',
      colour: 'Bay',
      heightCm: 167,
      stallName: '07',
      microchip: '040098100123456',
      tags: ['Livery', 'Young horse'],
      registrationNumbers: [
        { body: 'UELN', number: '25000100155928M' },
        { body: 'Weatherbys', number: '00123' },
      ],
      sireName: 'Émir',
      damName: 'Ondine',
      damsireName: 'Kaiser',
      ancestorNames: { ss: 'Diamant', dsd: 'Gogo', ddd: 'Rosa' },
    }),
  ];
  const table = readTable(
    readSpreadsheet({ name: 'export.xlsx', bytes: await exportWorkbook({ horses }, 'UTC') })[0].rows,
  );

  const result = summariseRows(
    table.dataRows.map(createRowParser(table, { today: '2027-01-09', answers: {} })),
  );

  expect(result).toEqual({ horses: horses.map(getContent), ambiguities: [], validationErrors: [] });
});

test('text that looks like a formula is a text cell', async () => {
  const { A2 } = await exportSheet('Horses', { horses: [buildHorse({ name: '=Fern' })] });

  expect([A2.t, A2.v, A2.f]).toEqual(['s', '=Fern', undefined]);
});

test.each([
  ['Tack', { tackItems: [factories.buildTackItem()] }, { Horse: 'Bella', Type: 'Saddle' }],
  [
    'Notes',
    { notes: [factories.buildNote({ authorId: 'tom' })] },
    { Author: 'Tom Mercer', Written: '2027-01-04 10:00', Pinned: 'No' },
  ],
  ['Feed plans', { feedPlanItems: [factories.buildFeedPlanItem()] }, { Product: 'Oats', Amount: 1.5 }],
  [
    'Feed log',
    { feedLogs: [factories.buildFeedLog({ givenBy: 'tom' })] },
    { Date: '2027-01-04', 'Given by': 'Tom Mercer' },
  ],
  [
    'Breeding cycles',
    { breedingCycles: [factories.buildBreedingCycle()] },
    { Mare: 'Bella', Stallion: 'Emerald', Method: 'AI' },
  ],
  ['Breeding events', { breedingEvents: [factories.buildBreedingEvent()] }, { Event: 'Insemination' }],
  ['Embryos', { embryos: [factories.buildEmbryo()] }, { Label: 'B-26-1', Donor: 'Bella' }],
  [
    'Tasks',
    {
      tasks: [factories.buildTask({ horseIds: ['monty'] })],
      horses: [{ id: 'monty', name: 'Monty', deleted: true }],
    },
    { Task: 'Muck out', For: 'Monty' },
  ],
  [
    'Listings',
    { saleListings: [factories.buildSaleListing({ price: 4_800_050 })] },
    { Price: 48000.5, Currency: 'EUR' },
  ],
  [
    'Enquiries',
    { enquiries: [factories.buildEnquiry()], saleListings: [factories.buildSaleListing({ id: 'listing' })] },
    { Horse: 'Bella', From: 'Marit de Wit' },
  ],
  [
    'Contacts',
    { contacts: [factories.buildContact({ phone: '+447700900412' })] },
    { Phone: '+447700900412' },
  ],
  ['Team', {}, { Name: 'Tom Mercer', Role: 'Member' }],
  [
    'Chat',
    { messages: [factories.buildMessage({ text: 'Thanks <@tom>' })] },
    { Thread: 'Stable', Message: 'Thanks @Tom Mercer' },
  ],
  ['Photos and videos', { media: [factories.buildMedia()] }, { Kind: 'photo', Horse: 'Bella' }],
])('the sheet %s shows names and labels in place of ids', async (sheetName, records, expectedRow) => {
  expect(XLSX.utils.sheet_to_json(await exportSheet(sheetName, records))).toMatchObject([expectedRow]);
});
