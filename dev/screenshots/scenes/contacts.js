import { LONG_PERSON_NAME, seedOwner } from '../sceneAccounts';
import { fillField, openHorse, pressControl, scrollToText, setOffline, waitForText } from '../steps';

const NEW_CONTACT = ['Contacts', 'Add a contact'];

function openImport(permission) {
  const setPermission = (page) =>
    page.evaluate((contactsPermission) => {
      globalThis.contactsPermission = contactsPermission;
    }, permission);
  return [setPermission, 'Contacts', 'Import from device'];
}

export const CONTACT_SCENES = [
  { name: 'contacts/list', isMainState: true, steps: ['Contacts'] },
  { name: 'contacts/first-load', isFirstLoad: true, steps: ['Contacts'] },
  { name: 'contacts/empty', getAccount: seedOwner, steps: ['Contacts'] },
  { name: 'contacts/no-match', steps: ['Contacts', fillField('Search contacts', 'saddler')] },
  { name: 'contacts/detail', isMainState: true, steps: ['Contacts', 'Piet Lammers'] },
  {
    name: 'contacts/edit-invalid',
    isMainState: true,
    steps: [NEW_CONTACT, fillField('Phone', 'ask Tom'), 'Save'],
  },
  {
    name: 'contacts/queued-long-name',
    steps: [
      NEW_CONTACT,
      setOffline(),
      fillField('Name', LONG_PERSON_NAME),
      fillField('Company', 'The Westhuizen International Sport Horse Breeding Partnership'),
      fillField('Email', 'wilhelmina.featherstonehaugh@westhuizen.example'),
      'Save',
      waitForText('Queued'),
    ],
  },
  {
    name: 'contacts/import',
    isMainState: true,
    steps: [
      openImport('granted'),
      pressControl('Alice Thornton', 'checkbox'),
      pressControl('Hugh Pemberton', 'checkbox'),
    ],
  },
  { name: 'contacts/import-denied', steps: [openImport('denied')] },
  { name: 'contacts/import-limited', steps: [openImport('limited')] },
  { name: 'contacts/on-horse', steps: [openHorse('Gatsby'), scrollToText('Piet Lammers')] },
];
