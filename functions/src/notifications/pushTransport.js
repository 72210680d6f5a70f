import { getMessaging } from 'firebase-admin/messaging';
import { createApnsTransport } from './apnsTransport';
import { createFcmTransport } from './fcmTransport';

/**
 * Returns the transport whose `send({ platform, token, title, body, data })` resolves to
 * `{ isTokenRejected }`. An iOS device token is an APNs token, which FCM does not accept.
 */
export function createPushTransport(environment) {
  const transportsByPlatform = {
    android: createFcmTransport((message) => getMessaging().send(message)),
    ios: createApnsTransport(environment),
  };
  return { send: (push) => transportsByPlatform[push.platform].send(push) };
}
