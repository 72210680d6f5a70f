import { screen } from '@testing-library/react-native';
import { fillField, openHorse, openTab, pressControl, waitForTextToDisappear } from '../support/app';
import { openEmulatorApp } from '../support/emulatorApp';
import { listServerRecords, readServerRecord, seedRecords, seedStable } from '../support/emulatorData';
import { buildHorse } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

test('check 2: a new mare appears in the list, with her sire and dam in Pedigree', async () => {
  const { stableId, manager } = await seedStable();
  await openEmulatorApp(manager);

  await openTab('Horses');
  await pressControl('Add a horse');
  await fillField('Name', 'Bella');
  await pressControl('Mare', 'radio');
  await fillField('Microchip', '040-098 100.123 456');
  await fillField('Sire', 'Northgate');
  await fillField('Dam', 'Odette');
  await pressControl('Save');
  await pressControl('Back');
  await openHorse('Bella', 'Pedigree');

  expect(await screen.findByText('Northgate')).toBeOnTheScreen();
  expect(screen.getByText('Odette')).toBeOnTheScreen();
  const horse = await waitUntil(async () => (await listServerRecords(stableId, 'horses'))[0]);
  expect(horse).toMatchObject({ name: 'Bella', sex: 'mare', microchip: '040098100123456' });
});

test('check 3: changing a breeding-only mare to a gelding resets the tag', async () => {
  const { stableId, manager } = await seedStable();
  await seedRecords(stableId, 'horses', [buildHorse()]);
  await openEmulatorApp(manager);
  await openHorse('Bella');
  await pressControl('Edit horse');
  await pressControl('Breeding only', 'switch');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Edit horse' });
  expect(screen.getByText('Breeding only')).toBeOnTheScreen();

  await pressControl('Edit horse');
  await pressControl('Gelding', 'radio');
  await pressControl('Save');

  await screen.findByRole('button', { name: 'Edit horse' });
  await waitForTextToDisappear('Breeding only');
  await waitUntil(async () => (await readServerRecord(stableId, 'horses', 'bella')).version === 3);
  expect(await readServerRecord(stableId, 'horses', 'bella')).toMatchObject({
    sex: 'gelding',
    breedingOnly: false,
  });
});
