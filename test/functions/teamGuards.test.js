import { seedMember, seedRecords, seedStable } from '../support/emulatorData';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { callAs } from '../support/emulatorTeam';
import { buildHorse } from '../support/factories';

const OWNER_FUNCTION_NAMES = [
  'inviteMember',
  'revokeInvite',
  'updateMember',
  'removeMember',
  'transferOwnership',
  'deleteStable',
  'removeMessage',
];

let accounts;
// Valid for every function, each of which ignores the parameters of the others.
let parameters;

beforeAll(async () => {
  const { stableId, owner } = await seedStable();
  const otherStable = await seedStable({ name: 'Valley' });
  await seedRecords(otherStable.stableId, 'horses', [buildHorse({ id: 'otherHorse' })]);
  accounts = {
    owner,
    member: await seedMember(stableId),
    limitedMember: await seedMember(stableId, { role: 'limited' }),
    removedMember: await seedMember(stableId, { status: 'removed' }),
    otherOwner: otherStable.owner,
  };
  parameters = {
    stableId,
    userId: accounts.member.id,
    email: 'sam@test.example',
    role: 'limited',
    messageId: 'message',
  };
});

describe.each(OWNER_FUNCTION_NAMES)('%s', (functionName) => {
  test.each(['member', 'limitedMember', 'otherOwner'])('denies %s', async (accountName) => {
    await expect(callAs(accounts[accountName], functionName, parameters)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

test.each(['removedMember', 'otherOwner'])('leaveStable denies %s', async (accountName) => {
  await expect(callAs(accounts[accountName], 'leaveStable', parameters)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test.each(['listInvites', 'acceptInvite', 'declineInvite', 'deleteAccount'])(
  '%s requires a sign-in',
  async (functionName) => {
    const { services } = await createEmulatorDevice();

    await expect(services.callFunction(functionName, parameters)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  },
);

test.each([
  ['inviteMember', { email: 'sam' }],
  ['inviteMember', { email: 'sam@test.example\r\nBcc: joe@test.example' }],
  ['inviteMember', { role: 'owner' }],
  ['inviteMember', { sharedHorseIds: ['otherHorse'] }],
  ['revokeInvite', { email: '' }],
  ['updateMember', { role: 'owner' }],
  ['updateMember', { sharedHorseIds: 'bella' }],
  ['updateMember', { sharedHorseIds: ['otherHorse'] }],
  ['removeMember', { userId: 'a/b' }],
  ['transferOwnership', { userId: null }],
  ['removeMessage', { messageId: '' }],
  ['leaveStable', { stableId: 7 }],
  ['deleteStable', { stableId: '' }],
  ['acceptInvite', { stableId: 'a/b' }],
  ['declineInvite', { stableId: null }],
])('%s rejects %j', async (functionName, invalidParameters) => {
  await expect(
    callAs(accounts.owner, functionName, { ...parameters, ...invalidParameters }),
  ).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

describe.each(['updateMember', 'removeMember', 'transferOwnership'])('%s', (functionName) => {
  test.each([
    ['owner', 'failed-precondition'],
    ['removedMember', 'not-found'],
    ['otherOwner', 'not-found'],
  ])('with the userId of %s fails as %s', async (accountName, code) => {
    const userId = accounts[accountName].id;

    await expect(callAs(accounts.owner, functionName, { ...parameters, userId })).rejects.toMatchObject({
      code,
    });
  });
});

test('the owner cannot leave before a transfer', async () => {
  await expect(callAs(accounts.owner, 'leaveStable', parameters)).rejects.toThrow(
    'A stable needs an owner. Transfer ownership to someone else first.',
  );
});
