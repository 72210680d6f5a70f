import { onDocumentCreated } from 'firebase-functions/firestore';
import { releasePushToken } from './releasePushToken';

export function createNotificationFunctions() {
  return {
    releasePushToken: onDocumentCreated(
      { document: 'users/{userId}/pushTokens/{tokenId}', retry: true },
      ({ data }) => releasePushToken(data.get('token')),
    ),
  };
}
