import { seedStable } from '../../seed/emulatorAdmin';
import { openHorse } from '../steps';

export const HORSE_SCENES = [
  { name: 'horses/list', isMainState: true, play: (app) => app.openTab('Horses') },
  { name: 'horses/first-load', isFirstLoad: true, play: (app) => app.openTab('Horses') },
  {
    name: 'horses/empty',
    getAccount: async () => (await seedStable()).manager,
    play: (app) => app.openTab('Horses'),
  },
  {
    name: 'horses/no-match',
    async play(app) {
      await app.openTab('Horses');
      await app.fillField('Search horses', 'Pegasus');
    },
  },
  {
    name: 'horses/filters',
    async play(app) {
      await app.openTab('Horses');
      await app.press('Filters');
    },
  },
  { name: 'horses/overview', play: (app) => openHorse(app, 'Bella') },
  {
    name: 'horses/edit',
    async play(app) {
      await openHorse(app, 'Bella');
      await app.press('Edit horse');
      await app.fillField('Microchip', '528 210 004 515 416');
    },
  },
  {
    name: 'horses/edit-discard',
    async play(app) {
      await app.openTab('Horses');
      await app.press('Add a horse');
      await app.fillField('Year of birth', '15');
      await app.press('Save');
      await app.press('Cancel');
    },
  },
];
