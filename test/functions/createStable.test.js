import { readDocument, readServerRecord, seedAccount } from '../support/emulatorData';
import { createEmulatorDevice, signInToEmulator } from '../support/emulatorDevice';

const HILLTOP = { name: 'Hilltop', timeZone: 'Europe/London' };

test('createStable makes the caller the owner', async () => {
  const account = await seedAccount({ displayName: 'Sam Reed' });
  const { callFunction } = await signInToEmulator(account);

  const { stableId } = await callFunction('createStable', { ...HILLTOP, name: ' Hilltop ' });

  expect(await readDocument(`stables/${stableId}`)).toMatchObject({ ...HILLTOP, ownerId: account.id });
  expect(await readServerRecord(stableId, 'members', account.id)).toMatchObject({
    role: 'owner',
    status: 'active',
    displayName: 'Sam Reed',
  });
});

test('simultaneous calls of createStable make one stable', async () => {
  const { callFunction } = await signInToEmulator(await seedAccount());

  const [first, second] = await Promise.all([
    callFunction('createStable', HILLTOP),
    callFunction('createStable', HILLTOP),
  ]);

  expect(second.stableId).toBe(first.stableId);
});

test.each([
  [{ name: ' ' }, 'Enter your stable’s name.'],
  [{ timeZone: 'Mars/Olympus' }, 'Choose a time zone.'],
])('createStable rejects %j', async (fields, message) => {
  const { callFunction } = await signInToEmulator(await seedAccount());

  await expect(callFunction('createStable', { ...HILLTOP, ...fields })).rejects.toMatchObject({
    code: 'invalid-argument',
    message,
  });
});

test('createStable rejects a signed-out caller', async () => {
  const { services } = await createEmulatorDevice();

  await expect(services.callFunction('createStable', HILLTOP)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
