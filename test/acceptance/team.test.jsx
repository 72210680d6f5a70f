import { screen } from '@testing-library/react-native';
import { openTab, pressControl } from '../support/app';
import { openEmulatorApp } from '../support/emulatorApp';
import { seedMember, seedRecords, seedStable } from '../support/emulatorData';
import { buildHorse } from '../support/factories';

test('check 11: a vet who is shared one horse signs in and sees only that horse', async () => {
  const { stableId, owner } = await seedStable();
  const vet = await seedMember(stableId, { displayName: 'Dr Okafor', role: 'limited' });
  await seedRecords(stableId, 'horses', [buildHorse(), buildHorse({ id: 'casimir', name: 'Casimir' })]);
  await openEmulatorApp(owner);
  await pressControl('Team');
  await pressControl('Dr Okafor');
  await pressControl('Change role or horses');
  await pressControl('Shared horses');
  await pressControl('Bella', 'checkbox');
  await pressControl('Done');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Change role or horses' });
  screen.unmount();

  await openEmulatorApp(vet);
  await openTab('Horses');

  expect(await screen.findByText('Bella')).toBeOnTheScreen();
  expect(screen.getByText('1 horse')).toBeOnTheScreen();
  expect(screen.queryByText('Casimir')).toBeNull();
});
