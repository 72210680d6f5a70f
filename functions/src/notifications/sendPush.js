import { warn } from 'firebase-functions/logger';
import { getNotificationTarget } from '../../../src/domain/notifications/notifications';
import { buildPushTokensQuery, getPushTokensPath } from '../../../src/domain/notifications/queries';
import { getReference, readDocuments } from '../common/documents';

/**
 * Pushes `notification` to each phone of `userId`, and deletes the tokens that are rejected.
 * A failed push is only logged, because the notification is already listed in the app.
 */
export async function sendPush({ pushTransport, userId, notification }) {
  const { title, body } = notification;
  const data = getNotificationTarget(notification);

  async function sendToPhone({ id, token, platform }) {
    try {
      const { isTokenRejected } = await pushTransport.send({ platform, token, title, body, data });
      if (isTokenRejected) {
        await getReference(`${getPushTokensPath(userId)}/${id}`).delete();
      }
    } catch (error) {
      warn(`Push to userId ${userId} on platform ${platform} failed: ${error.message}`);
    }
  }

  const pushTokens = await readDocuments(buildPushTokensQuery({ userId }));
  await Promise.all(pushTokens.map(sendToPhone));
}
