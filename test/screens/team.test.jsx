import { screen } from '@testing-library/react-native';
import { UserFacingError } from '../../src/domain/errors';
import { DAY_MS } from '../../src/domain/time/calendar';
import {
  fillField,
  openHorse,
  openMemoryApp,
  openTab,
  pressControl,
  signInThroughScreens,
  waitForTextToDisappear,
} from '../support/app';
import { buildRecord } from '../../dev/seed/buildRecord';
import { buildHorse } from '../support/factories';
import { createFunctionStub } from '../support/functionStub';
import { createMemoryDevice, createMemoryStable, getMemoryAccount } from '../support/memoryStable';

const VALLEY_INVITATION = {
  stableId: 'valley',
  stableName: 'Valley',
  inviterName: 'Vera Holt',
  role: 'member',
  expiresAt: Date.now() + DAY_MS,
};

let stable;

beforeEach(() => {
  const invitation = {
    id: 'sam',
    inviteEmail: 'sam@hilltop.example',
    role: 'limited',
    sharedHorseIds: ['bella'],
  };
  stable = createMemoryStable({
    horses: [buildHorse(), buildHorse({ id: 'casimir', name: 'Casimir' })],
    invitations: [
      buildRecord('invitations', { ...invitation, invitedBy: 'anna', expiresAt: Date.now() + 12 * DAY_MS }),
    ],
  });
});

async function signInAs(userId, handlersByName) {
  const device = createMemoryDevice(stable.server);
  device.services.callFunction = createFunctionStub(handlersByName);
  await signInThroughScreens(device, getMemoryAccount(userId));
  return device;
}

async function openTeam(handlersByName, userId = 'anna') {
  const device = await signInAs(userId, handlersByName);
  await pressControl('Team');
  await screen.findByText('Manages Hilltop');
  return device;
}

async function openInvitationForm(inviteMember) {
  await openTeam({ inviteMember });
  await pressControl('Invite someone');
  await fillField('Email', ' Piet@Farriery.example ');
}

describe('Team', () => {
  test('shows the owner a pending invitation with its expiry', async () => {
    await openTeam();

    expect(screen.getByText('4 people · 1 invited')).toBeOnTheScreen();
    expect(await screen.findByText('Limited · expires in 12 days')).toBeOnTheScreen();
  });

  test('gives a member no invitations and no controls', async () => {
    await openTeam({}, 'tom');

    expect(screen.getByText('4 people')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Invite someone|Tove Strand/ })).toBeNull();
  });

  test('disables inviting offline', async () => {
    const device = await openTeam();

    await device.setOnline(false);

    await screen.findByText('You’re offline. Inviting needs a connection.');
    expect(screen.getByRole('button', { name: 'Invite someone' })).toBeDisabled();
  });

  test('invites a limited member with their horses', async () => {
    const inviteMember = jest.fn().mockReturnValue({ isMailSent: true });
    await openInvitationForm(inviteMember);
    await pressControl('Limited', 'radio');
    await pressControl('Shared horses');
    await pressControl('Casimir', 'checkbox');
    await pressControl('Done');

    await pressControl('Send invitation');

    expect(inviteMember).toHaveBeenCalledWith({
      stableId: 'hilltop',
      email: 'piet@farriery.example',
      role: 'limited',
      sharedHorseIds: ['casimir'],
    });
  });

  test('tells the owner when the mail failed', async () => {
    await openInvitationForm(() => ({ isMailSent: false }));

    await pressControl('Send invitation');

    expect(await screen.findByText(/^The email didn’t send, but the invitation stands/)).toBeOnTheScreen();
  });

  test('keeps the typed address when the server rejects it', async () => {
    await openInvitationForm(() => Promise.reject(new UserFacingError('Piet is already in the team.')));

    await pressControl('Send invitation');

    await screen.findByText('Piet is already in the team.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('Piet@Farriery.example');
  });

  test('resends an invitation with the same access', async () => {
    const inviteMember = jest.fn().mockReturnValue({ isMailSent: true });
    await openTeam({ inviteMember });

    await pressControl('Resend to sam@hilltop.example');

    expect(inviteMember).toHaveBeenCalledWith(
      expect.objectContaining({ role: 'limited', sharedHorseIds: ['bella'] }),
    );
  });

  test('revokes an invitation', async () => {
    await openTeam({ revokeInvite: () => stable.updateRecord('invitations', 'sam', { deleted: true }) });
    await pressControl('sam@hilltop.example');

    await pressControl('Revoke invitation');
    await pressControl('Revoke');

    expect(await screen.findByText('4 people')).toBeOnTheScreen();
  });

  test('removes a member', async () => {
    await openTeam({
      removeMember: ({ userId }) => stable.updateRecord('members', userId, { status: 'removed' }),
    });
    await pressControl('Tom Mercer');

    await pressControl('Remove from team');
    await pressControl('Remove');

    expect(await screen.findByText('3 people · 1 invited')).toBeOnTheScreen();
  });

  test('loses its controls after a transfer of ownership', async () => {
    function transferOwnership({ userId }) {
      stable.updateRecord('members', userId, { role: 'owner' });
      stable.updateRecord('members', 'anna', { role: 'member' });
    }
    await openTeam({ transferOwnership });
    await pressControl('Tom Mercer');

    await pressControl('Transfer ownership');
    await pressControl('Transfer');
    await pressControl('OK');

    await screen.findByText('4 people');
    expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
  });
});

describe('a received invitation', () => {
  const listInvites = () => ({ invitations: [VALLEY_INVITATION], needsVerification: false });

  test('is accepted by a user who already has a stable', async () => {
    const horses = [buildHorse({ id: 'willow', name: 'Willow' })];
    const acceptInvite = ({ stableId }) =>
      createMemoryStable({ horses }, { server: stable.server, stableId });
    await signInAs('tom', { listInvites, acceptInvite });

    await pressControl('Accept');
    await openTab('Horses');

    expect(await screen.findByText('Willow')).toBeOnTheScreen();
  });

  test('is declined after a confirmation', async () => {
    const declineInvite = jest.fn();
    await signInAs('tom', { listInvites, declineInvite });

    await pressControl('Decline');
    await pressControl('Decline invitation');

    await screen.findByText('No invitations waiting');
    expect(declineInvite).toHaveBeenCalledWith({ stableId: 'valley' });
  });

  test('is found by refreshing Create Stable', async () => {
    await signInAs('sam', { listInvites: jest.fn(listInvites).mockReturnValueOnce({ invitations: [] }) });

    await pressControl('Refresh');

    expect(await screen.findByText('Join Valley')).toBeOnTheScreen();
  });
});

test('refreshing Create Stable without an invitation names the signed-in address', async () => {
  await signInAs('sam');

  await pressControl('Refresh');

  expect(await screen.findByText('There’s no invitation for sam@hilltop.example yet.')).toBeOnTheScreen();
});

describe('limited access', () => {
  test('has no Feed, Sales or Contacts', async () => {
    await openMemoryApp(stable, { userId: 'okafor' });
    expect(screen.queryByText(/^(Feed|Sales|Contacts)$/)).toBeNull();
  });

  test('has no stable channel', async () => {
    await openMemoryApp(stable, { userId: 'okafor' });

    await openTab('Chat');

    await screen.findByText('A thread for every horse');
    expect(screen.queryByRole('button', { name: 'Hilltop' })).toBeNull();
  });

  test('without a shared horse explains the empty Horses list', async () => {
    stable.updateRecord('members', 'okafor', { sharedHorseIds: [] });
    await openMemoryApp(stable, { userId: 'okafor' });

    await openTab('Horses');

    expect(await screen.findByRole('heading', { name: /shared/ })).toBeOnTheScreen();
  });

  test('closes a horse that is unshared while it is open, and says why', async () => {
    await openMemoryApp(stable, { userId: 'okafor' });
    await openHorse('Bella');

    stable.updateRecord('members', 'okafor', { sharedHorseIds: [] });

    expect(await screen.findByText('1 horse is no longer shared with you at Hilltop.')).toBeOnTheScreen();
    expect(screen.getByText('This horse is no longer here')).toBeOnTheScreen();
  });

  test('closes the Feed tab when the role is lowered while it is open', async () => {
    await openMemoryApp(stable, { userId: 'tom' });
    await openTab('Feed');

    stable.updateRecord('members', 'tom', { role: 'limited' });

    await waitForTextToDisappear('Feed');
    expect(await screen.findByText(/^Your role at Hilltop is now Limited/)).toBeOnTheScreen();
  });

  test('keeps a rejected edit readable after removal from the only stable', async () => {
    const device = await openMemoryApp(stable, { userId: 'tom' });
    await openHorse('Bella');
    await device.setOnline(false);
    await pressControl('Edit horse');
    await fillField('Name', 'Bella Donna');
    await pressControl('Save');

    stable.updateRecord('members', 'tom', { status: 'removed' });
    device.services.database.runTransaction = jest.fn().mockRejectedValue({ code: 'permission-denied' });
    await device.setOnline(true);
    await pressControl('OK');
    await pressControl('1 change needs your attention');

    expect(await screen.findByText('Bella Donna')).toBeOnTheScreen();
  });
});
