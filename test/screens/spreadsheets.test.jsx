import { screen } from '@testing-library/react-native';
import { fillField, openMemoryApp, pressControl } from '../support/app';
import { buildHorse } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { waitUntil } from '../support/waitUntil';

async function chooseCsvFile(text, records) {
  const stable = createMemoryStable(records);
  const { services } = await openMemoryApp(stable);
  services.documents.nextFile = { name: 'horses.csv', bytes: Buffer.from(text) };
  await pressControl('Settings');
  await pressControl(/^Import horses/);
  await pressControl('Choose a file');
  return stable;
}

function waitForFirstHorse(stable) {
  return waitUntil(() => stable.listRecords('horses')[0]);
}

test('the import preview names an invalid row', async () => {
  await chooseCsvFile('Name,Sex\nBella,Mare\nDamson,');

  expect(await screen.findByText('Row 3 · Damson · Sex')).toBeOnTheScreen();
});

test('the import preview names an ignored column', async () => {
  await chooseCsvFile('Name,Sex,Rugs\nBella,Mare,4');

  expect(await screen.findByText('Not imported: Rugs')).toBeOnTheScreen();
});

test('the import preview writes nothing', async () => {
  const stable = await chooseCsvFile('Name,Sex\nBella,Mare');

  await screen.findByRole('button', { name: 'Add 1 horse' });

  expect(stable.listRecords('horses')).toEqual([]);
});

test('an ambiguous date is imported as the user answers', async () => {
  const stable = await chooseCsvFile('Name,Sex,Born\nAster,Mare,03/04/2016');
  expect(await screen.findByRole('button', { name: 'Answer 1 question first' })).toBeDisabled();

  await pressControl('3 April 2016');
  await pressControl('Add 1 horse');

  expect(await waitForFirstHorse(stable)).toMatchObject({ name: 'Aster', dateOfBirth: '2016-04-03' });
});

test('a column with an unknown heading is matched manually', async () => {
  const stable = await chooseCsvFile('Animal,Sex\nAster,Mare');

  await pressControl('Animal');
  await fillField('Search', 'Name');
  await pressControl('Name', 'radio');
  await pressControl('Add 1 horse');

  expect(await waitForFirstHorse(stable)).toMatchObject({ name: 'Aster' });
});

test('a file whose horses already exist adds nothing', async () => {
  await chooseCsvFile('Name,Sex\nBella,Mare', { horses: [buildHorse()] });

  expect(await screen.findByRole('button', { name: 'No horses to add' })).toBeDisabled();
});

test('an unreadable file is explained', async () => {
  await chooseCsvFile('');

  expect(await screen.findByText(/horses.csv has no horses in it/)).toBeOnTheScreen();
});
