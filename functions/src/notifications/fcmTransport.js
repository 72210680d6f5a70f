import { ANDROID_CHANNEL_ID } from '../../../src/domain/notifications/notifications';

const REJECTED_TOKEN_CODES = [
  'messaging/registration-token-not-registered',
  'messaging/invalid-registration-token',
];

/** Returns the push transport for Android. `sendMessage` is the `send` of the Admin SDK's Messaging. */
export function createFcmTransport(sendMessage) {
  return {
    async send({ token, title, body, data }) {
      const android = {
        priority: 'high',
        notification: { channelId: ANDROID_CHANNEL_ID, tag: data.notificationId },
      };
      try {
        await sendMessage({ token, notification: { title, body }, data, android });
        return { isTokenRejected: false };
      } catch (error) {
        if (REJECTED_TOKEN_CODES.includes(error.code)) {
          return { isTokenRejected: true };
        }
        throw error;
      }
    },
  };
}
