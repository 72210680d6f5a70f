import { seedStable } from '../../seed/emulatorAdmin';
import { pressAll } from '../pressAll';
import { openHorse } from '../steps';

export const CONTACT_SCENES = [
  { name: 'contacts/list', isMainState: true, runSteps: (app) => app.press('Contacts') },
  { name: 'contacts/loading', isFirstLoad: true, runSteps: (app) => app.press('Contacts') },
  {
    name: 'contacts/empty',
    getAccount: async () => (await seedStable()).owner,
    runSteps: (app) => app.press('Contacts'),
  },
  {
    name: 'contacts/no-match',
    async runSteps(app) {
      await app.press('Contacts');
      await app.fillField('Search contacts', 'saddler');
    },
  },
  {
    name: 'contacts/detail',
    isMainState: true,
    runSteps: (app) => pressAll(app, ['Contacts', 'Piet Lammers']),
  },
  {
    name: 'contacts/form-invalid',
    isMainState: true,
    async runSteps(app) {
      await pressAll(app, ['Contacts', 'Add a contact']);
      await app.fillField('Phone', 'ask Tom');
      await app.press('Save');
    },
  },
  {
    name: 'contacts/queued-long-name',
    async runSteps(app) {
      await pressAll(app, ['Contacts', 'Add a contact']);
      await app.setOffline(true);
      await app.fillField('Name', 'Wilhelmina Featherstonehaugh-Cholmondeley van der Westhuizen');
      await app.fillField('Company', 'The Westhuizen International Sport Horse Breeding Partnership');
      await app.fillField('Email', 'wilhelmina.featherstonehaugh@westhuizen.example');
      await app.press('Save');
      await app.waitForText('Queued');
    },
  },
  {
    name: 'contacts/import',
    isMainState: true,
    async runSteps(app) {
      await pressAll(app, ['Contacts', 'Import from device']);
      await app.press('Alice Thornton', 'checkbox');
      await app.press('Hugh Pemberton', 'checkbox');
    },
  },
  ...['denied', 'limited'].map((permission) => ({
    name: `contacts/import-${permission}`,
    async runSteps(app) {
      await app.page.evaluate((contactsPermission) => {
        globalThis.contactsPermission = contactsPermission;
      }, permission);
      await pressAll(app, ['Contacts', 'Import from device']);
    },
  })),
  {
    name: 'contacts/on-horse',
    async runSteps(app) {
      await openHorse(app, 'Gatsby');
      await app.scrollToText('Piet Lammers');
    },
  },
];
