import { screen } from '@testing-library/react-native';
import { createSocialSignIn } from '../../src/services/socialSignIn';
import {
  fillField,
  openHorse,
  openMemoryApp,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
} from '../support/app';
import { startMemoryClient } from '../support/client';
import { buildHorse } from '../support/factories';
import { createFunctionStub } from '../support/functionStub';
import { createMemoryDevice, createMemoryStable } from '../support/memoryStable';

let stable;

beforeEach(() => {
  stable = createMemoryStable({ horses: [buildHorse()] });
});

async function openSettings(options) {
  const device = await openMemoryApp(stable, options);
  await pressControl('Settings');
  return device;
}

describe('signing in', () => {
  test('an empty form shows an error under each field', async () => {
    renderApp(createMemoryDevice(stable.server));

    await pressControl('Sign in');

    expect(await screen.findByText('Enter an email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  test('signing up needs a password of 8 characters', async () => {
    renderApp(createMemoryDevice(stable.server));
    await pressControl('Create an account');
    await fillField('Password', 'short');

    await pressControl('Sign up');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('cancelling Google shows an error and stays on Sign in', async () => {
    const device = createMemoryDevice(stable.server);
    device.services.socialSignIn.profile = null;
    renderApp(device);

    await pressControl('Continue with Google');

    expect(await screen.findByText('Sign-in with Google was cancelled.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('a provider without a client id has no button', async () => {
    const device = createMemoryDevice(stable.server);
    device.services.socialSignIn = createSocialSignIn({
      appleClientId: 'apple',
      googleAndroidClientId: 'android',
    });

    renderApp(device);

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  });

  test('a stored session opens from the cache while Auth and Firestore do not answer', async () => {
    const client = await startMemoryClient(stable);
    await client.closeApp();
    client.services.auth.subscribe = () => () => {};
    client.services.database.waitForRoundTrip = () => new Promise(() => {});

    renderApp(client);
    await openTab('Horses');

    expect(await screen.findByText('Bella')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('warns of an unsent edit', async () => {
    const device = await openMemoryApp(stable);
    await openHorse('Bella');
    await device.setOnline(false);
    await pressControl('Edit horse');
    await fillField('Name', 'Bella Donna');
    await pressControl('Save');
    await pressControl('Back');
    await openTab('Today');
    await pressControl('Settings');

    await pressControl('Sign out');

    expect(await screen.findByText(/^1 change has not been sent yet and will be lost/)).toBeOnTheScreen();
  });

  async function signOutOffline(device) {
    await device.setOnline(false);
    await pressButtons(['Sign out', 'Yes, sign out']);
  }

  test('works offline', async () => {
    await signOutOffline(await openSettings());

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('stops push on the phone', async () => {
    const device = await openSettings();
    await pressControl('Push notifications');
    await screen.findByText('On');

    await signOutOffline(device);
    await screen.findByRole('button', { name: 'Sign in' });

    expect(device.services.push.isRegistered).toBe(false);
  });
});

describe('Settings', () => {
  test('switches to another stable', async () => {
    const horses = [buildHorse({ id: 'willow', name: 'Willow' })];
    createMemoryStable({ horses }, { server: stable.server, stableId: 'valley', name: 'Valley' });
    await openSettings();

    await pressControl('Valley', 'radio');
    await openTab('Horses');

    expect(await screen.findByText('Willow')).toBeOnTheScreen();
  });

  test('opens a newly created stable on its empty Horses list', async () => {
    const createStable = ({ name }) =>
      createMemoryStable({}, { server: stable.server, stableId: 'valley', name });
    await openSettings({ services: { callFunction: createFunctionStub({ createStable }) } });
    await pressControl('Create another stable');
    await fillField('Stable name', 'Valley');

    await pressControl('Create stable');

    expect(await screen.findByText('Add your first horse.')).toBeOnTheScreen();
  });

  test('rejects a second stable with the same name', async () => {
    await openSettings();
    await pressControl('Create another stable');
    await fillField('Stable name', 'Hilltop');

    await pressControl('Create stable');

    expect(await screen.findByText('You already have a stable called Hilltop.')).toBeOnTheScreen();
  });

  test('renames the profile', async () => {
    await openSettings();
    await pressControl('Edit profile');
    await fillField('Your name', 'Anna Reed');

    await pressControl('Save');

    expect(await screen.findByText('Anna Reed')).toBeOnTheScreen();
  });

  test('changes the name and time zone of the stable', async () => {
    await openSettings();
    await pressControl('Name and time zone');
    await fillField('Stable name', 'Hilltop Stud');
    await pressControl('Time zone');
    await fillField('Search', 'Dublin');
    await pressControl('Dublin', 'radio');

    await pressControl('Save');

    await screen.findByText('Dublin time');
    expect(stable.server.getDocument('stables/hilltop')).toMatchObject({
      name: 'Hilltop Stud',
      timeZone: 'Europe/Dublin',
    });
  });

  test('chooses the dark appearance', async () => {
    await openSettings();

    await pressControl('Dark', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EAF1EB' });
  });

  test.each([
    ['Valley', []],
    ['Hilltop', [[{ stableId: 'hilltop' }]]],
  ])('with %j typed as the name makes the deleteStable calls %j', async (name, expectedCalls) => {
    const deleteStable = jest.fn();
    await openSettings({ services: { callFunction: createFunctionStub({ deleteStable }) } });
    await pressControl('Delete stable');
    await fillField('Stable name', name);

    await pressControl('Delete stable for good');

    expect(deleteStable.mock.calls).toEqual(expectedCalls);
  });

  test('tells an owner to transfer or delete their stable before their account', async () => {
    await openSettings();

    await pressControl('Delete account');

    expect(
      await screen.findByText('Before you delete your account, transfer or delete Hilltop.'),
    ).toBeOnTheScreen();
  });

  test('lets a member leave the stable', async () => {
    const leaveStable = () => stable.updateRecord('members', 'tom', { status: 'removed' });
    await openSettings({ userId: 'tom', services: { callFunction: createFunctionStub({ leaveStable }) } });

    await pressControl('Leave stable');
    await pressControl('Leave');

    expect(await screen.findByText(/^You’re no longer a member of Hilltop/)).toBeOnTheScreen();
  });
});
