import { AppleAuthenticationScope, signInAsync as signInWithAppleAsync } from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

const REVOCATION_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/** Runs the authorisation code flow with PKCE, which needs no client secret. */
async function requestGoogleCredentials(clientId) {
  const { ios, android } = Constants.expoConfig;
  const redirectUri = `${Platform.OS === 'ios' ? ios.bundleIdentifier : android.package}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
  });

  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw result.error;
  }
  if (result.type !== 'success') {
    return null;
  }
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  return { providerId: 'google.com', idToken };
}

/** Apple receives the hashed nonce, and Firebase the raw one. */
async function requestAppleCredentials() {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInWithAppleAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { providerId: 'apple.com', idToken: identityToken, rawNonce, authorizationCode, displayName };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

/** The SDK's `revokeAccessToken` takes only an access token, and a native sign-in issues an authorisation code. */
async function revokeAppleAccess({ apiKey, authorizationCode, firebaseIdToken }) {
  const response = await fetch(`${REVOCATION_URL}?key=${apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': Constants.expoConfig.ios.bundleIdentifier,
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: firebaseIdToken,
    }),
  });
  if (!response.ok) {
    throw new Error(`accounts:revokeToken failed with HTTP status ${response.status}`);
  }
}

/** A provider is offered only if it has a client id for this platform. */
export function createSocialSignIn({ apiKey, googleIosClientId, googleAndroidClientId, appleClientId }) {
  const isIos = Platform.OS === 'ios';
  const googleClientId = isIos ? googleIosClientId : googleAndroidClientId;
  return {
    providerIds: [isIos && appleClientId && 'apple.com', googleClientId && 'google.com'].filter(Boolean),

    /** Resolves to the `credentials` of the auth adapter, or to null if the user cancels. */
    requestCredentials: (providerId) =>
      providerId === 'apple.com' ? requestAppleCredentials() : requestGoogleCredentials(googleClientId),

    revokeAppleAccess: (tokens) => revokeAppleAccess({ ...tokens, apiKey }),
  };
}
