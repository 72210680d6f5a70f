import { screen } from '@testing-library/react-native';
import { fillField, openHorse, openMemoryApp, pressControl, waitForTextToDisappear } from '../support/app';
import { buildHorse } from '../support/factories';
import { createMemoryStable } from '../support/memoryStable';
import { waitUntil } from '../support/waitUntil';

/** Opens Horse Edit offline and types a new name. */
async function typeNewName() {
  const stable = createMemoryStable({ horses: [buildHorse()] });
  const device = await openMemoryApp(stable);
  await openHorse('Bella');
  await device.setOnline(false);
  await pressControl('Edit horse');
  await fillField('Name', 'Bella Donna');
  return { stable, device };
}

/** Saves a new name offline, and reconnects after Tom has written `theirFields`. */
async function renameWithConflict(theirFields) {
  const { stable, device } = await typeNewName();
  await pressControl('Save');
  stable.updateRecord('horses', 'bella', theirFields);
  await device.setOnline(true);
  return stable;
}

test('the conflict prompt shows their value and their other changes', async () => {
  await renameWithConflict({ name: 'Bella II', colour: 'Bay' });

  expect(await screen.findByText('Bella II')).toBeOnTheScreen();
  expect(screen.getByText('Tom also changed the colour. That stays either way.')).toBeOnTheScreen();
});

test('Keep mine sends my value', async () => {
  const stable = await renameWithConflict({ name: 'Bella II' });

  await pressControl('Keep mine');

  await waitUntil(() => stable.getRecord('horses', 'bella').version === 3);
  expect(stable.getRecord('horses', 'bella').name).toBe('Bella Donna');
});

test('Use theirs shows their value', async () => {
  await renameWithConflict({ name: 'Bella II' });

  await pressControl('Use theirs');

  await waitForTextToDisappear('Bella Donna');
  expect(screen.getAllByText('Bella II')[0]).toBeOnTheScreen();
});

test('a postponed conflict is reopened from the Sync screen', async () => {
  await renameWithConflict({ name: 'Bella II' });
  await pressControl('Close');
  await waitForTextToDisappear('Changed by someone else');

  await pressControl('1 change needs your attention');
  await pressControl('Review');

  expect(await screen.findByText('Changed by someone else')).toBeOnTheScreen();
});

async function openRejectedEdit() {
  await renameWithConflict({ deleted: true });
  await screen.findByText('This horse is no longer here');
  await pressControl('Go back');
  await pressControl('1 change needs your attention');
}

test('the Sync screen shows what was typed in a rejected edit', async () => {
  await openRejectedEdit();

  expect(await screen.findByText('Bella Donna')).toBeOnTheScreen();
});

test('Dismiss removes a rejected edit', async () => {
  await openRejectedEdit();

  await pressControl('Dismiss');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('Keep editing returns to a changed form with its input', async () => {
  await typeNewName();

  await pressControl('Cancel');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Bella Donna')).toBeOnTheScreen();
});

test('Discard leaves a changed form without saving', async () => {
  await typeNewName();

  await pressControl('Cancel');
  await pressControl('Discard');

  expect(await screen.findByText('Offline · Showing saved records')).toBeOnTheScreen();
});
