import { screen } from '@testing-library/react-native';
import { createRandomEmail } from '../../dev/seed/buildRecord';
import { fillField, openHorse, pressControl, renderApp, waitForTextToDisappear } from '../support/app';
import { openEmulatorApp } from '../support/emulatorApp';
import { readServerRecord, seedRecords, seedStable } from '../support/emulatorData';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { buildHorse } from '../support/factories';
import { waitUntil } from '../support/waitUntil';

test('check 1: a new account creates a stable and sees the empty Horses list', async () => {
  renderApp(await createEmulatorDevice());

  await pressControl('Create an account');
  await fillField('Your name', 'Anna Keller');
  await fillField('Email', createRandomEmail());
  await fillField('Password', 'a-long-password');
  await pressControl('Sign up');
  await fillField('Stable name', 'Hilltop');
  await pressControl('Create stable');

  expect(await screen.findByText('Add your first horse.')).toBeOnTheScreen();
  expect(screen.getByText('Hilltop')).toBeOnTheScreen();
});

test('check 12: an offline edit shows as queued and syncs after reconnecting', async () => {
  const { stableId, owner } = await seedStable();
  await seedRecords(stableId, 'horses', [buildHorse()]);
  const device = await openEmulatorApp(owner);
  await openHorse('Bella');

  await device.setOnline(false);
  await pressControl('Edit horse');
  await fillField('Name', 'Bella Donna');
  await pressControl('Save');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
  expect(await readServerRecord(stableId, 'horses', 'bella')).toMatchObject({ name: 'Bella' });

  await device.setOnline(true);

  await waitForTextToDisappear('Offline · 1 change waiting to send');
  await waitUntil(async () => (await readServerRecord(stableId, 'horses', 'bella')).version === 2);
  await waitForTextToDisappear('Queued');
  expect(await readServerRecord(stableId, 'horses', 'bella')).toMatchObject({ name: 'Bella Donna' });
});
