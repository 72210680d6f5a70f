import { getCollectionPath } from '../records/paths';
import { CURSOR_OVERLAP_MS } from '../records/queries';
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

function getDeltaFilter(updatedAt) {
  return ['updatedAt', '>=', Math.max(0, updatedAt - CURSOR_OVERLAP_MS)];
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
  return filterMessages({ stableId, channel }, getDeltaFilter(updatedAt));
}

export function buildReadMarkerDeltaQuery({ userId, updatedAt }) {
  return { path: getReadMarkersPath(userId), filters: [getDeltaFilter(updatedAt)] };
}

export function buildMemberReadMarkersQuery({ userId, stableId }) {
  return { path: getReadMarkersPath(userId), filters: [['stableId', '==', stableId]] };
}

export function buildStableReadMarkersQuery({ stableId }) {
  return { path: 'readMarkers', isCollectionGroup: true, filters: [['stableId', '==', stableId]] };
}
