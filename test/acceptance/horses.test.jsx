import { screen } from '@testing-library/react-native';
import { fillField, openHorse, openTab, pressControl, waitForTextToDisappear } from '../support/app';
import { openEmulatorApp } from '../support/emulatorApp';
import { listServerRecords, readServerRecord, seedRecords, seedStable } from '../support/emulatorData';
import { buildHorse, buildNote } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

test('check 2: a new mare appears in the list, with her sire and dam in Pedigree', async () => {
  const { stableId, owner } = await seedStable();
  await openEmulatorApp(owner);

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

  expect(await screen.findByRole('button', { name: 'Sire: Northgate' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dam: Odette' })).toBeOnTheScreen();
  expect(screen.getAllByText('+ Add')).toHaveLength(12);
  const horse = await waitUntil(async () => (await listServerRecords(stableId, 'horses'))[0]);
  expect(horse).toMatchObject({ name: 'Bella', sex: 'mare', microchip: '040098100123456' });
});

test('check 3: changing a breeding-only mare to a gelding resets the tag', async () => {
  const { stableId, owner } = await seedStable();
  await seedRecords(stableId, 'horses', [buildHorse()]);
  await openEmulatorApp(owner);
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

test('check 4: the older of two notes shows first on Overview and in Notes once it is pinned', async () => {
  const { stableId, owner } = await seedStable();
  await seedRecords(stableId, 'horses', [buildHorse()]);
  await seedRecords(stableId, 'notes', [
    buildNote({
      id: 'older',
      authorId: owner.id,
      text: 'Older note',
      createdAt: Date.parse('2025-03-01T09:00Z'),
    }),
    buildNote({ authorId: owner.id, text: 'Newer note', createdAt: Date.parse('2025-03-02T09:00Z') }),
  ]);
  const listNoteTexts = () => screen.getAllByText(/^(Older|Newer) note$/).map(({ props }) => props.children);
  await openEmulatorApp(owner);
  await openHorse('Bella', 'Notes');

  await pressControl('Options for the note of 1 Mar 2025 09:00');
  await pressControl('Pin to profile');

  await screen.findByText('Pinned');
  expect(listNoteTexts()).toEqual(['Older note', 'Newer note']);
  await openTab('Overview');
  expect(listNoteTexts()).toEqual(['Older note']);
  await waitUntil(async () => (await readServerRecord(stableId, 'notes', 'older')).pinned);
});
