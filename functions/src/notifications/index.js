import { onDocumentCreated } from 'firebase-functions/firestore';
import { defineRecordTrigger } from '../common/recordTrigger';
import { updateAlertNotifications } from './alertNotifications';
import { releasePushToken } from './releasePushToken';
import { updateTaskNotifications } from './taskNotifications';

export function createNotificationFunctions({ pushTransport }) {
  return {
    notifyOfTask: defineRecordTrigger({ collection: 'tasks' }, (write) =>
      updateTaskNotifications({ ...write, pushTransport }),
    ),
    notifyOfAlert: defineRecordTrigger({ collection: 'notes' }, (write) =>
      updateAlertNotifications({ ...write, pushTransport }),
    ),
    releasePushToken: onDocumentCreated(
      { document: 'users/{userId}/pushTokens/{tokenId}', retry: true },
      ({ data }) => releasePushToken(data.get('token')),
    ),
  };
}
