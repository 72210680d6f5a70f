import { sign } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { requireVariables } from '../../../src/domain/environment';
import { MINUTE_MS } from '../../../src/domain/time/calendar';

const REQUIRED_VARIABLES = ['APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_PRIVATE_KEY', 'APNS_BUNDLE_ID'];
const PRODUCTION_URL = 'https://api.push.apple.com';
const REJECTED_TOKEN_REASONS = ['BadDeviceToken', 'ExpiredToken', 'Unregistered'];
const REQUEST_TIMEOUT_MS = 10_000;
// APNs rejects a provider token that is older than 60 minutes, or renewed within 20.
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;

function signProviderToken({ APNS_KEY_ID, APNS_TEAM_ID, APNS_PRIVATE_KEY }, issuedAt) {
  const header = { alg: 'ES256', kid: APNS_KEY_ID };
  const claims = { iss: APNS_TEAM_ID, iat: Math.floor(issuedAt / 1000) };
  const content = [header, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(content), {
    key: APNS_PRIVATE_KEY,
    dsaEncoding: 'ieee-p1363',
  });
  return `${content}.${signature.toString('base64url')}`;
}

/** APNs accepts only HTTP/2, which Node's `fetch` does not use. */
async function postJson(url, headers, payload) {
  const session = connect(url);
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    const request = session.request({ ':method': 'POST', ...headers }, { signal });
    session.on('error', (error) => request.destroy(error));
    request.end(JSON.stringify(payload));
    const [responseHeaders] = await once(request, 'response', { signal });
    return { status: responseHeaders[':status'], responseText: await readText(request) };
  } finally {
    session.destroy();
  }
}

/** Returns the push transport for iOS. `environment.APNS_URL` selects the sandbox for development builds. */
export function createApnsTransport(environment) {
  let providerToken = { value: null, issuedAt: 0 };

  function getProviderToken() {
    const now = Date.now();
    if (now - providerToken.issuedAt > PROVIDER_TOKEN_LIFETIME_MS) {
      providerToken = { value: signProviderToken(environment, now), issuedAt: now };
    }
    return providerToken.value;
  }

  return {
    async send({ token, title, body, data }) {
      requireVariables(environment, REQUIRED_VARIABLES);
      const headers = {
        ':path': `/3/device/${encodeURIComponent(token)}`,
        authorization: `bearer ${getProviderToken()}`,
        'apns-topic': environment.APNS_BUNDLE_ID,
        'apns-push-type': 'alert',
        'apns-collapse-id': data.notificationId,
      };
      // expo-notifications exposes the top-level `body` of a remote payload as the notification's `data`.
      const payload = {
        aps: { alert: { title, body }, sound: 'default', 'thread-id': data.stableId },
        body: data,
      };

      const { status, responseText } = await postJson(
        environment.APNS_URL || PRODUCTION_URL,
        headers,
        payload,
      );
      if (status === 200) {
        return { isTokenRejected: false };
      }
      if (REJECTED_TOKEN_REASONS.includes(JSON.parse(responseText).reason)) {
        return { isTokenRejected: true };
      }
      throw new Error(`APNs responded with status ${status}: ${responseText}`);
    },
  };
}
