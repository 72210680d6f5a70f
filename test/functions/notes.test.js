import { readServerRecord, seedMember, seedRecords, seedStable } from '../support/emulatorData';
import { signInToEmulator } from '../support/emulatorDevice';
import { buildNote } from '../support/factories';

/** Calls `functionName` as a new member with `role` on someone else's note, and returns the note afterwards. */
async function callOnNote({ role, functionName, parameters, noteFields }) {
  const { stableId } = await seedStable();
  const [note] = await seedRecords(stableId, 'notes', [buildNote({ authorId: 'okafor', ...noteFields })]);
  const { callFunction } = await signInToEmulator(
    await seedMember(stableId, { role, sharedHorseIds: ['bella'] }),
  );
  await callFunction(functionName, { stableId, noteId: note.id, ...parameters });
  return readServerRecord(stableId, 'notes', note.id);
}

test('a member pins a vet’s note, which stays the vet’s', async () => {
  const note = await callOnNote({
    role: 'member',
    functionName: 'setNotePinned',
    parameters: { pinned: true },
  });

  expect(note).toMatchObject({ pinned: true, authorId: 'okafor', version: 2 });
});

test('unpinning a note clears its alert', async () => {
  const note = await callOnNote({
    role: 'member',
    functionName: 'setNotePinned',
    parameters: { pinned: false, isAlert: true },
    noteFields: { pinned: true, isAlert: true },
  });

  expect(note).toMatchObject({ pinned: false, isAlert: false });
});

test('pinning a deleted note is rejected with the reason', async () => {
  const call = callOnNote({
    role: 'member',
    functionName: 'setNotePinned',
    parameters: { noteId: 'absent', pinned: true },
  });

  await expect(call).rejects.toThrow('This note has been deleted.');
});

test('the owner removes someone else’s note', async () => {
  expect((await callOnNote({ role: 'owner', functionName: 'removeNote' })).deleted).toBe(true);
});

test.each([
  ['limited', 'setNotePinned'],
  ['member', 'removeNote'],
])('the role %s cannot call %s', async (role, functionName) => {
  await expect(callOnNote({ role, functionName, parameters: { pinned: true } })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});
