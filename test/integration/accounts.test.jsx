import { screen } from '@testing-library/react-native';
import { createRandomEmail } from '../../dev/seed/buildRecord';
import {
  fillField,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  signInThroughScreens,
} from '../support/app';
import { openEmulatorApp } from '../support/emulatorApp';
import {
  listMails,
  listServerRecords,
  readDocument,
  seedAccount,
  seedMember,
  seedRecords,
  seedStable,
} from '../support/emulatorData';
import { createEmulatorDevice } from '../support/emulatorDevice';
import { callAs, openVerificationLink } from '../support/emulatorTeam';
import { buildHorse } from '../support/factories';

async function signUp(email) {
  renderApp(await createEmulatorDevice());
  await pressControl('Create an account');
  await fillField('Your name', 'Sam Reed');
  await fillField('Email', email);
  await fillField('Password', 'a-long-password');
  await pressControl('Sign up');
}

async function signInWithProvider(providerName) {
  const device = await createEmulatorDevice();
  device.services.socialSignIn.profile = { name: 'Sam Reed', email: createRandomEmail() };
  renderApp(device);
  await pressControl(`Continue with ${providerName}`);
  await screen.findByText('Create your stable');
  return { userId: device.services.auth.getUserId(), socialSignIn: device.services.socialSignIn };
}

async function deleteAccountWithPassword(account, password) {
  await signInThroughScreens(await createEmulatorDevice(), account);
  await pressControl('Settings');
  await pressControl('Delete account');
  await fillField('Password', password);
  await pressControl('Delete my account');
}

test('a wrong password shows an error on Sign in', async () => {
  const account = await seedAccount();

  await signInThroughScreens(await createEmulatorDevice(), { ...account, password: 'not-the-password' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/That email and password don’t match\./);
});

test('an unreachable sign-in service is reported as needing a connection', async () => {
  const device = await createEmulatorDevice();
  await device.setOnline(false);

  await signInThroughScreens(device, await seedAccount());

  expect(await screen.findByRole('alert')).toHaveTextContent(/Sign-in needs a connection\./);
});

test('signing up with an address that is in use shows an error', async () => {
  await signUp((await seedAccount()).email);

  expect(await screen.findByRole('alert')).toHaveTextContent(/There’s already an account with this email\./);
});

test('a password reset does not reveal that an address has no account', async () => {
  renderApp(await createEmulatorDevice());
  await fillField('Email', 'nobody@test.example');
  await pressControl('Forgot password?');

  await pressControl('Send reset link');

  expect(
    await screen.findByText('If nobody@test.example has an account, the link is on its way.'),
  ).toBeOnTheScreen();
});

test.each(['Google', 'Apple'])('the first sign-in with %s creates the profile', async (providerName) => {
  const { userId } = await signInWithProvider(providerName);

  expect(await readDocument(`users/${userId}`)).toMatchObject({
    authSubject: userId,
    displayName: 'Sam Reed',
  });
});

test('the recipient of an invitation mail signs up, verifies the address and joins', async () => {
  const { stableId, owner } = await seedStable();
  const email = createRandomEmail();
  await callAs(owner, 'inviteMember', { stableId, email, role: 'member' });
  const [, mailedAddress] = /create an account with (\S+)/.exec(listMails(email)[0].text);

  await signUp(mailedAddress);
  await pressControl('Email me a link');
  await screen.findByText('Check your email');
  await openVerificationLink(mailedAddress);
  await pressControl('I’ve opened the link');
  await pressControl('Accept');

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
  expect(await listServerRecords(stableId, 'members')).toContainEqual(
    expect.objectContaining({ displayName: 'Sam Reed', role: 'member', status: 'active' }),
  );
});

test('a limited member lists each of 70 shared horses and no other', async () => {
  const { stableId } = await seedStable();
  const horses = Array.from({ length: 71 }, (_, index) =>
    buildHorse({ id: `horse${index}`, name: `Horse ${index}` }),
  );
  await seedRecords(stableId, 'horses', horses);
  const vet = await seedMember(stableId, {
    role: 'limited',
    sharedHorseIds: horses.slice(1).map(({ id }) => id),
  });

  await openEmulatorApp(vet);
  await openTab('Horses');

  expect(await screen.findByText('70 horses')).toBeOnTheScreen();
  expect(screen.queryByText('Horse 0')).toBeNull();
});

test('deleting an account with its password returns to Sign in', async () => {
  const account = await seedAccount();

  await deleteAccountWithPassword(account, account.password);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await readDocument(`users/${account.id}`)).toBeNull();
});

test('deleting an account with a wrong password shows an error', async () => {
  await deleteAccountWithPassword(await seedAccount(), 'not-the-password');

  expect(await screen.findByRole('alert')).toHaveTextContent(/That email and password don’t match\./);
});

test('a Google account is deleted after signing in with Google again', async () => {
  const { userId } = await signInWithProvider('Google');
  await pressControl('Settings');
  await pressControl('Delete account');

  await pressControl('Delete my account');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await readDocument(`users/${userId}`)).toBeNull();
});

test('deleting an Apple account revokes its access', async () => {
  const { socialSignIn } = await signInWithProvider('Apple');
  const revokeAppleAccess = jest.spyOn(socialSignIn, 'revokeAppleAccess');

  await pressButtons(['Settings', 'Delete account', 'Delete my account']);
  await screen.findByText('Your account has been deleted.');

  expect(revokeAppleAccess).toHaveBeenCalledWith({
    authorizationCode: 'fake-code',
    firebaseIdToken: expect.any(String),
  });
});

test('an Apple account is deleted although the revocation fails', async () => {
  const { userId, socialSignIn } = await signInWithProvider('Apple');
  jest.spyOn(socialSignIn, 'revokeAppleAccess').mockRejectedValue(new Error('HTTP status 503'));

  await pressButtons(['Settings', 'Delete account', 'Delete my account']);
  await screen.findByText('Your account has been deleted.');

  expect(await readDocument(`users/${userId}`)).toBeNull();
});
