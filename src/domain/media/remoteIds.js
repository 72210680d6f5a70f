// A remote id is the storage key "stableId/scope/authorId/randomId". The server chooses it, so access is
// authorised from the key and never from the fields of a media record, which its author writes.
import { HOUR_MS } from '../time/calendar';
import { SCOPE_PATTERN } from './scopes';

const REMOTE_ID_PATTERN = /^([\w-]+)\/([\w:-]+)\/([\w-]+)\/[\w-]+$/;

export const MEDIA_URL_LIFETIME_MS = HOUR_MS;
export const MAX_URLS_PER_REQUEST = 100;
export const REMOTE_ID_FIELD_BY_VARIANT = { display: 'remoteId', thumbnail: 'thumbnailRemoteId' };

export function getScopePrefix(stableId, scope) {
  return `${stableId}/${scope}/`;
}

export function buildRemoteId({ stableId, scope, authorId, randomId }) {
  return `${getScopePrefix(stableId, scope)}${authorId}/${randomId}`;
}

/** Returns `{ stableId, scope, authorId }`, or null for a malformed `remoteId`. */
export function parseRemoteId(remoteId) {
  const [, stableId, scope = '', authorId] = REMOTE_ID_PATTERN.exec(remoteId ?? '') ?? [];
  return SCOPE_PATTERN.test(scope) ? { stableId, scope, authorId } : null;
}

/** Returns the remote id of `variant` if it was issued for the stable, scope and author of `media`, or null. */
export function getVerifiedRemoteId({ stableId, media, variant }) {
  const remoteId = media[REMOTE_ID_FIELD_BY_VARIANT[variant]];
  const key = parseRemoteId(remoteId);
  return key?.stableId === stableId && key.scope === media.scope && key.authorId === media.authorId
    ? remoteId
    : null;
}
