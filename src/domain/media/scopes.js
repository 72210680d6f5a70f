// A scope decides who may see a photo or video: "horse:{horseId}", "listing:{listingId}" or "stable".
import { canReadHorse, isOwner, isStaff } from '../team/roles';

export const SCOPE_PATTERN = /^(stable|(horse|listing):[\w-]{1,128})$/;

export const getHorseScope = (horseId) => `horse:${horseId}`;
export const getListingScope = (listingId) => `listing:${listingId}`;

/** Returns `{ horseId, listingId }`, of which at most one is not null. */
export function parseScope(scope) {
  const [type, id] = scope.split(':');
  return { horseId: type === 'horse' ? id : null, listingId: type === 'listing' ? id : null };
}

export function canAccessScope(membership, scope) {
  const { horseId, listingId } = parseScope(scope);
  if (horseId) {
    return canReadHorse(membership, horseId);
  }
  return listingId ? isOwner(membership) : isStaff(membership);
}
