const HORSE_LIST = `Name,Sex,Born,Height,Microchip,Rugs
Aster,Mare,03/04/2016,16.2,,2
Bramble,Gelding,2012,170,,3
Clover,Mare,,,9.85E+14,1
Bella,Mare,,,,4`;

async function openFromSettings(app, title) {
  await app.press('Settings');
  await app.pressText(title);
}

async function chooseFile(app, buffer) {
  await openFromSettings(app, 'Import horses');
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('Choose a file')]);
  await fileChooser.setFiles({ name: 'Yard list.csv', mimeType: 'text/csv', buffer });
}

export const SPREADSHEET_SCENES = [
  { name: 'spreadsheets/import', runSteps: (app) => openFromSettings(app, 'Import horses') },
  {
    name: 'spreadsheets/import-unreadable',
    runSteps: (app) => chooseFile(app, Buffer.from('Zoë,', 'latin1')),
  },
  {
    name: 'spreadsheets/import-columns',
    runSteps: (app) => chooseFile(app, Buffer.from(HORSE_LIST.replace('Name', 'Animal'))),
  },
  {
    name: 'spreadsheets/import-preview',
    isMainState: true,
    runSteps: (app) => chooseFile(app, Buffer.from(HORSE_LIST)),
  },
  {
    name: 'spreadsheets/export',
    isMainState: true,
    runSteps: (app) => openFromSettings(app, 'Export records'),
  },
  {
    name: 'spreadsheets/export-offline',
    async runSteps(app) {
      await openFromSettings(app, 'Export records');
      await app.setOffline(true);
    },
  },
];
