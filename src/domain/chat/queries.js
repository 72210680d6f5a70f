import { getCollectionPath } from '../records/paths';
import { buildDeltaFilter } from '../records/queries';
import { getChannelHorseId } from './channels';

export const MESSAGE_PAGE_SIZE = 50;

export function getReadMarkersPath(userId) {
  return `users/${userId}/readMarkers`;
}

/** The rules prove a limited member's access from `horseId`, so it is filtered on as well as `channel`. */
function filterMessages({ stableId, channel }, ...filters) {
  return {
    path: getCollectionPath(stableId, 'messages'),
    filters: [['channel', '==', channel], ['horseId', '==', getChannelHorseId(channel)], ...filters],
  };
}

/** A tombstone has no `createdAt`, so this order omits it. */
export function buildLatestMessagesQuery({ stableId, channel, limit = MESSAGE_PAGE_SIZE }) {
  return { ...filterMessages({ stableId, channel }), orderBy: ['createdAt', 'desc'], limit };
}

export function buildEarlierMessagesQuery({ stableId, channel, endAt, limit }) {
  const query = filterMessages({ stableId, channel }, ['createdAt', '<=', endAt]);
  return { ...query, orderBy: ['createdAt', 'desc'], limit };
}

export function buildMessageDeltaQuery({ stableId, channel, updatedAt }) {
  return filterMessages({ stableId, channel }, buildDeltaFilter(updatedAt));
}

export function buildReadMarkerDeltaQuery({ userId, updatedAt }) {
  return { path: getReadMarkersPath(userId), filters: [buildDeltaFilter(updatedAt)] };
}

export function buildMemberReadMarkersQuery({ userId, stableId }) {
  return { path: getReadMarkersPath(userId), filters: [['stableId', '==', stableId]] };
}

export function buildStableReadMarkersQuery({ stableId }) {
  return { path: 'readMarkers', isCollectionGroup: true, filters: [['stableId', '==', stableId]] };
}
