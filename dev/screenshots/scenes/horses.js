import { seedStable } from '../../seed/emulatorAdmin';
import { openHorse } from '../steps';
import { HORSE_PROFILE_SCENES } from './horseProfile';
import { MEDIA_SCENES } from './media';

export const HORSE_SCENES = [
  { name: 'horses/list', isMainState: true, runSteps: (app) => app.openTab('Horses') },
  { name: 'horses/first-load', isFirstLoad: true, runSteps: (app) => app.openTab('Horses') },
  {
    name: 'horses/empty',
    getAccount: async () => (await seedStable()).owner,
    runSteps: (app) => app.openTab('Horses'),
  },
  {
    name: 'horses/no-match',
    async runSteps(app) {
      await app.openTab('Horses');
      await app.fillField('Search horses', 'Pegasus');
    },
  },
  {
    name: 'horses/filters',
    async runSteps(app) {
      await app.openTab('Horses');
      await app.press('Filters');
    },
  },
  {
    name: 'horses/edit',
    isMainState: true,
    async runSteps(app) {
      await openHorse(app, 'Bella');
      await app.press('Edit horse');
      await app.fillField('Microchip', '528 210 004 515 416');
    },
  },
  {
    name: 'horses/edit-discard',
    async runSteps(app) {
      await app.openTab('Horses');
      await app.press('Add a horse');
      await app.fillField('Year of birth', '15');
      await app.press('Save');
      await app.press('Cancel');
    },
  },
  {
    name: 'horses/edit-pedigree',
    async runSteps(app) {
      await openHorse(app, 'Juniper');
      await app.press('Edit horse');
      await app.fillField('Sire', 'Gat');
      await app.scrollToText('Linked to');
    },
  },
  {
    name: 'horses/edit-tack',
    async runSteps(app) {
      await openHorse(app, 'Ember');
      await app.press('Edit horse');
      await app.scrollToText('Copy from another horse');
    },
  },
  ...HORSE_PROFILE_SCENES,
  ...MEDIA_SCENES,
];
