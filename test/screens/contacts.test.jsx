import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeDeviceContacts } from '../../dev/fakes/deviceContacts';
import { fillField, openHorse, openMemoryApp, pressControl } from '../support/app';
import { buildContact, buildHorse } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { waitUntil } from '../support/waitUntil';

let stable;

beforeEach(() => {
  Linking.openURL.mockClear();
  stable = createMemoryStable({
    horses: [buildHorse()],
    contacts: [
      buildContact({
        id: 'piet',
        phone: '+44 7700 900 412',
        email: 'piet@farriery.example',
        horseIds: ['bella'],
      }),
      buildContact({ id: 'zoe', name: 'Zoë Cole', type: 'client' }),
    ],
  });
});

async function openContacts(options) {
  const device = await openMemoryApp(stable, options);
  await pressControl('Contacts');
  await screen.findByText('Piet Lammers');
  return device;
}

async function openImport(addressBook) {
  await openContacts({ services: { deviceContacts: createFakeDeviceContacts(addressBook) } });
  await pressControl('Import from device');
}

/** Resolves to the contacts that were added to the first two, once there are `addedCount` of them. */
async function waitForAddedContacts(addedCount) {
  await waitUntil(() => stable.listRecords('contacts').length >= 2 + addedCount);
  return stable.listRecords('contacts').slice(2);
}

test('contacts are grouped by type', async () => {
  await openContacts();

  expect(screen.getByRole('heading', { name: 'Service providers' })).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Clients' })).toBeOnTheScreen();
});

test('the search ignores case and accents', async () => {
  await openContacts();

  await fillField('Search contacts', 'ZOE');

  expect(await screen.findByText('Zoë Cole')).toBeOnTheScreen();
  expect(screen.queryByText('Piet Lammers')).toBeNull();
});

test('a member sees the farrier but no client', async () => {
  await openContacts({ userId: 'tom' });

  expect(screen.getByText('1 contact')).toBeOnTheScreen();
});

test('a member cannot add a contact', async () => {
  await openContacts({ userId: 'tom' });

  expect(screen.queryByRole('button', { name: /Add a contact|Import/ })).toBeNull();
});

test.each([
  ['Call', 'tel:+447700900412'],
  ['Message', 'sms:+447700900412'],
  ['WhatsApp', 'https://wa.me/447700900412'],
  ['Email', 'mailto:piet@farriery.example'],
])('%s opens %s', async (actionName, expectedUrl) => {
  await openContacts();
  await pressControl('Piet Lammers');

  fireEvent.press(await screen.findByLabelText(actionName));

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a linked contact is called from the Overview of the horse', async () => {
  await openMemoryApp(stable, { userId: 'tom' });
  await openHorse('Bella');

  await pressControl('Call Piet Lammers');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900412');
});

describe('offline', () => {
  let device;

  beforeEach(async () => {
    device = await openContacts();
    await device.setOnline(false);
  });

  test('a new contact is queued and then sent', async () => {
    await pressControl('Add a contact');
    await fillField('Name', 'Owen Pryce');
    await pressControl('Supplier');
    await pressControl('Linked horses');
    await pressControl('Bella', 'checkbox');
    await pressControl('Done');
    await pressControl('Save');
    await screen.findByText('Queued');

    await device.setOnline(true);

    expect(await waitForAddedContacts(1)).toMatchObject([
      { name: 'Owen Pryce', type: 'supplier', horseIds: ['bella'] },
    ]);
  });

  test('an edit shows at once', async () => {
    await pressControl('Piet Lammers');
    await pressControl('Edit contact');
    await fillField('Notes', 'Comes on Tuesdays');

    await pressControl('Save');

    expect(await screen.findByText('Comes on Tuesdays')).toBeOnTheScreen();
  });

  test('a deleted contact leaves the list', async () => {
    await pressControl('Piet Lammers');

    await pressControl('Delete contact');
    await pressControl('Delete');

    expect(await screen.findByText('1 contact')).toBeOnTheScreen();
  });
});

describe('Import from device', () => {
  test('saves only the chosen contacts, with the chosen type', async () => {
    await openImport();
    await pressControl('Alice Thornton', 'checkbox');
    await pressControl('Dales Shavings', 'checkbox');
    await pressControl('Supplier');

    await pressControl('Import 2 contacts');

    expect(await waitForAddedContacts(2)).toMatchObject([
      { name: 'Alice Thornton', type: 'supplier', phone: '07700 900731' },
      { name: 'Dales Shavings', type: 'supplier', email: 'orders@dales.example' },
    ]);
  });

  test('marks a contact whose number is already saved', async () => {
    await openImport({ contacts: [{ id: '1', name: 'Farrier', phone: '07700 900412' }] });

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('offers only manual entry when the permission is denied', async () => {
    await openImport({ permission: 'denied' });
    await screen.findByText('No access to your contacts');

    await pressControl('Add manually');

    expect(await screen.findByText('New contact')).toBeOnTheScreen();
  });

  test('lets the user share more contacts when the permission is limited', async () => {
    await openImport({ permission: 'limited' });
    await screen.findByText('Ben Whitlock');
    expect(screen.queryByText('Chloé Marchand')).toBeNull();

    await pressControl(/Choose more$/);

    expect(await screen.findByText('Chloé Marchand')).toBeOnTheScreen();
  });

  test('finds one of 5,000 contacts', async () => {
    await openImport({
      contacts: Array.from({ length: 5000 }, (_, index) => ({ id: `${index}`, name: `Rider ${index}` })),
    });

    await fillField('Search this phone’s contacts', '4999');

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Rider 4999');
  });
});
