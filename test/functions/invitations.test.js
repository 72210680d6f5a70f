import { createRandomEmail } from '../../dev/seed/buildRecord';
import { seedInvitation } from '../../dev/seed/team';
import { hashKey } from '../../functions/src/common/hashKey';
import { inviteMember } from '../../functions/src/team/inviteMember';
import { DAY_MS } from '../../src/domain/time/calendar';
import {
  listMails,
  listServerRecords,
  readServerRecord,
  seedAccount,
  seedMember,
  seedRecords,
  seedStable,
  writeDocument,
} from '../support/emulatorData';
import { callAs } from '../support/emulatorTeam';
import { buildHorse } from '../support/factories';

jest.mock('firebase-functions/logger');

let stableId;
let owner;
let email;

beforeEach(async () => {
  ({ stableId, owner } = await seedStable());
  email = createRandomEmail();
});

const sendInvitation = (fields) =>
  callAs(owner, 'inviteMember', { stableId, email, role: 'member', ...fields });
const listInvitations = () => listServerRecords(stableId, 'invitations');

/** Runs the handler in this process, where `sendMail` can be replaced. */
function inviteWithTransport(sendMail) {
  return inviteMember(
    { stableId, email, role: 'member' },
    { userId: owner.id, mailTransport: { sendMail }, appDownloadUrl: 'https://forelock.example/app' },
  );
}

async function seedInvitee({ emailVerified, ...invitationFields } = {}) {
  await seedInvitation({ stableId, email, invitedBy: owner.id, ...invitationFields });
  return seedAccount({ displayName: 'Sam Reed', email, emailVerified });
}

describe('inviteMember', () => {
  test('mails the normalised address in HTML and text', async () => {
    await sendInvitation({ email: `  ${email.toUpperCase()} ` });

    expect(listMails(email)).toMatchObject([
      {
        subject: 'Anna Keller invited you to Hilltop on Forelock',
        text: expect.stringContaining('Join Hilltop on Forelock'),
        html: expect.stringContaining('Join Hilltop on Forelock</h1>'),
      },
    ]);
  });

  test('renews an expired invitation for 14 days instead of adding one', async () => {
    await seedInvitee({ expiresAt: Date.now() });

    await sendInvitation();

    const invitations = await listInvitations();
    expect(invitations.map(({ expiresAt }) => Math.round((expiresAt - Date.now()) / DAY_MS))).toEqual([14]);
  });

  test('links to the app', async () => {
    const sendMail = jest.fn();

    await inviteWithTransport(sendMail);

    expect(sendMail.mock.calls[0][0].text).toContain('Get Forelock: https://forelock.example/app');
  });

  test('reports a mail that fails', async () => {
    expect(await inviteWithTransport(() => Promise.reject(new Error('SMTP is down')))).toEqual({
      isMailSent: false,
    });
  });

  test('keeps the invitation when the mail fails', async () => {
    await inviteWithTransport(() => Promise.reject(new Error('SMTP is down')));

    expect(await listInvitations()).toMatchObject([{ inviteEmail: email, hasMailFailed: true }]);
  });

  test('rejects the address of a member', async () => {
    await seedMember(stableId, { email });

    await expect(sendInvitation()).rejects.toThrow('Tom Mercer is already in the team.');
  });

  test('rejects the 101st invitation of a day', async () => {
    const useTimes = Array(99).fill(Date.now());
    await writeDocument(`rateLimits/${hashKey(`invitations/${owner.id}`)}`, { useTimes });
    await sendInvitation();

    await expect(sendInvitation()).rejects.toThrow('You can send up to 100 invitations a day.');
  });
});

describe('listInvites', () => {
  test('describes an invitation to its verified address', async () => {
    const { invitations } = await callAs(await seedInvitee(), 'listInvites');

    expect(invitations).toMatchObject([
      { stableId, stableName: 'Hilltop', inviterName: 'Anna Keller', role: 'member' },
    ]);
  });

  test('tells an unverified address nothing of the stable', async () => {
    const invitee = await seedInvitee({ emailVerified: false });

    expect(await callAs(invitee, 'listInvites')).toEqual({ invitations: [], needsVerification: true });
  });

  test('omits an expired invitation', async () => {
    const invitee = await seedInvitee({ expiresAt: Date.now() });

    expect(await callAs(invitee, 'listInvites')).toEqual({ invitations: [], needsVerification: false });
  });
});

describe('acceptInvite', () => {
  test('turns the invitation into a membership with its role and horses', async () => {
    await seedRecords(stableId, 'horses', [buildHorse()]);
    await sendInvitation({ role: 'limited', sharedHorseIds: ['bella'] });
    const invitee = await seedAccount({ displayName: 'Dr Okafor', email });

    await callAs(invitee, 'acceptInvite', { stableId });

    expect(await listInvitations()).toEqual([]);
    expect(await readServerRecord(stableId, 'members', invitee.id)).toMatchObject({
      displayName: 'Dr Okafor',
      status: 'active',
      role: 'limited',
      sharedHorseIds: ['bella'],
    });
  });

  test('succeeds again after a lost reply', async () => {
    const invitee = await seedInvitee();
    await callAs(invitee, 'acceptInvite', { stableId });

    expect(await callAs(invitee, 'acceptInvite', { stableId })).toEqual({ stableId });
  });

  test('readmits a removed member', async () => {
    const formerMember = await seedMember(stableId, { email, status: 'removed' });
    await sendInvitation();

    await callAs(formerMember, 'acceptInvite', { stableId });

    expect(await readServerRecord(stableId, 'members', formerMember.id)).toMatchObject({
      status: 'active',
      version: 2,
    });
  });

  test('rejects a different address', async () => {
    await seedInvitee();

    await expect(callAs(await seedAccount(), 'acceptInvite', { stableId })).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('rejects an expired invitation', async () => {
    const invitee = await seedInvitee({ expiresAt: Date.now() });

    await expect(callAs(invitee, 'acceptInvite', { stableId })).rejects.toThrow(
      'This invitation has expired.',
    );
  });

  test('rejects a revoked invitation', async () => {
    const invitee = await seedInvitee();
    await callAs(owner, 'revokeInvite', { stableId, email });

    await expect(callAs(invitee, 'acceptInvite', { stableId })).rejects.toMatchObject({ code: 'not-found' });
  });
});

test.each(['acceptInvite', 'declineInvite'])('%s rejects an unverified address', async (functionName) => {
  const invitee = await seedInvitee({ emailVerified: false });

  await expect(callAs(invitee, functionName, { stableId })).rejects.toThrow(
    'Verify your email address first.',
  );
});

test('declineInvite deletes the invitation', async () => {
  await callAs(await seedInvitee(), 'declineInvite', { stableId });

  expect(await listInvitations()).toEqual([]);
});

test('declineInvite by a different address keeps the invitation', async () => {
  await seedInvitee();

  await callAs(await seedAccount(), 'declineInvite', { stableId });

  expect(await listInvitations()).toHaveLength(1);
});

test.each([
  [true, 0],
  [false, 1],
])('deleteAccount with emailVerified %s leaves %i invitations', async (emailVerified, expectedCount) => {
  await callAs(await seedInvitee({ emailVerified }), 'deleteAccount');

  expect(await listInvitations()).toHaveLength(expectedCount);
});
