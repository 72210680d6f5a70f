import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createSocialSignIn } from './socialSignIn';

jest.mock('expo-apple-authentication', () => ({ AppleAuthenticationScope: {}, signInAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.config') }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'nonce',
  digestStringAsync: async (_algorithm, text) => `hashed-${text}`,
}));

const socialSignIn = createSocialSignIn({
  apiKey: 'api-key',
  googleIosClientId: 'google-client',
  appleClientId: 'apple-client',
});

afterEach(() => jest.restoreAllMocks());

test('Apple receives the hashed nonce and Firebase the raw one', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'apple-token', fullName: null });

  const credentials = await socialSignIn.requestCredentials('apple.com');

  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'hashed-nonce' }));
  expect(credentials).toMatchObject({ idToken: 'apple-token', rawNonce: 'nonce' });
});

test('revokeAppleAccess sends the authorisation code to Firebase', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({}));

  await socialSignIn.revokeAppleAccess({ authorizationCode: 'apple-code', firebaseIdToken: 'id-token' });

  expect(JSON.parse(fetch.mock.calls[0][1].body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'apple-code',
    idToken: 'id-token',
  });
});

test('cancelling Apple gives no credentials', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await socialSignIn.requestCredentials('apple.com')).toBeNull();
});

test('the code that Google redirects with is exchanged for an ID token', async () => {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=google-code&state=${new URL(url).searchParams.get('state')}`,
  }));
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ id_token: 'google-token' }));

  const credentials = await socialSignIn.requestCredentials('google.com');

  expect(credentials).toEqual({ providerId: 'google.com', idToken: 'google-token' });
  expect(Object.fromEntries(new URLSearchParams(fetch.mock.calls[0][1].body))).toMatchObject({
    code: 'google-code',
    code_verifier: expect.any(String),
    redirect_uri: 'app.forelock.mobile:/oauthredirect',
  });
});

test('closing the Google page gives no credentials', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  expect(await socialSignIn.requestCredentials('google.com')).toBeNull();
});
