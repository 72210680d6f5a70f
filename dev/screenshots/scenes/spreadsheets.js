import { pickFile, setOffline } from '../steps';

const HORSE_LIST = `Name,Sex,Born,Height,Microchip,Rugs
Aster,Mare,03/04/2016,16.2,,2
Bramble,Gelding,2012,170,,3
Clover,Mare,,,9.85E+14,1
Bella,Mare,,,,4`;

function importFile(buffer) {
  return [
    'Settings',
    'Import horses',
    pickFile('Choose a file', { name: 'Yard list.csv', mimeType: 'text/csv', buffer }),
  ];
}

export const SPREADSHEET_SCENES = [
  { name: 'spreadsheets/import', isMainState: true, steps: ['Settings', 'Import horses'] },
  { name: 'spreadsheets/import-unreadable', steps: [importFile(Buffer.from('Zoë,', 'latin1'))] },
  {
    name: 'spreadsheets/import-columns',
    steps: [importFile(Buffer.from(HORSE_LIST.replace('Name', 'Animal')))],
  },
  { name: 'spreadsheets/import-preview', isMainState: true, steps: [importFile(Buffer.from(HORSE_LIST))] },
  { name: 'spreadsheets/export', isMainState: true, steps: ['Settings', 'Export records'] },
  { name: 'spreadsheets/export-offline', steps: ['Settings', 'Export records', setOffline()] },
];
