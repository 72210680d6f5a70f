const LISTED_NOTIFICATION_COUNT = 50;

export function getNotificationsPath(userId) {
  return `users/${userId}/notifications`;
}

export function getPushTokensPath(userId) {
  return `users/${userId}/pushTokens`;
}

export function buildLatestNotificationsQuery({ userId }) {
  return {
    path: getNotificationsPath(userId),
    orderBy: ['createdAt', 'desc'],
    limit: LISTED_NOTIFICATION_COUNT,
  };
}

export function buildMemberNotificationsQuery({ userId, stableId }) {
  return { path: getNotificationsPath(userId), filters: [['stableId', '==', stableId]] };
}

export function buildStableNotificationsQuery({ stableId }) {
  return { path: 'notifications', isCollectionGroup: true, filters: [['stableId', '==', stableId]] };
}

export function buildRecordNotificationsQuery({ stableId, type, recordId }) {
  return {
    path: 'notifications',
    isCollectionGroup: true,
    filters: [
      ['stableId', '==', stableId],
      ['type', '==', type],
      ['recordId', '==', recordId],
    ],
  };
}

export function buildActorNotificationsQuery({ userId }) {
  return { path: 'notifications', isCollectionGroup: true, filters: [['actorId', '==', userId]] };
}

export function buildPushTokensQuery({ userId }) {
  return { path: getPushTokensPath(userId) };
}

export function buildTokenRegistrationsQuery({ token }) {
  return { path: 'pushTokens', isCollectionGroup: true, filters: [['token', '==', token]] };
}
