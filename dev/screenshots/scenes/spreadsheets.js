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
  { name: 'spreadsheets/import', play: (app) => openFromSettings(app, 'Import horses') },
  { name: 'spreadsheets/import-unreadable', play: (app) => chooseFile(app, Buffer.from('Zoë,', 'latin1')) },
  {
    name: 'spreadsheets/import-columns',
    play: (app) => chooseFile(app, Buffer.from(HORSE_LIST.replace('Name', 'Animal'))),
  },
  {
    name: 'spreadsheets/import-preview',
    isMainState: true,
    play: (app) => chooseFile(app, Buffer.from(HORSE_LIST)),
  },
  { name: 'spreadsheets/export', isMainState: true, play: (app) => openFromSettings(app, 'Export records') },
  {
    name: 'spreadsheets/export-offline',
    async play(app) {
      await openFromSettings(app, 'Export records');
      await app.setOffline(true);
    },
  },
];
