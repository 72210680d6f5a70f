import { isOwner, isStaff } from '../team/roles';
import { formatCount } from '../text/format';

/**
 * Returns the message for a user whose access shrank from `previousMembership` to `membership`
 * (undefined once removed), or null if it did not shrink.
 */
export function describeAccessLoss({ previousMembership, membership, stableName }) {
  if (!membership) {
    return `You’re no longer a member of ${stableName}. Its records have been removed from this phone.`;
  }
  if (isStaff(membership)) {
    return isOwner(previousMembership) && !isOwner(membership)
      ? `You no longer manage ${stableName}, so its sales and clients have been removed from this phone.`
      : null;
  }
  if (isStaff(previousMembership)) {
    return `Your role at ${stableName} is now Limited. You see only the horses and tasks shared with you.`;
  }
  const unsharedIds = previousMembership.sharedHorseIds.filter(
    (id) => !membership.sharedHorseIds.includes(id),
  );
  return unsharedIds.length > 0
    ? `${formatCount(unsharedIds.length, 'horse is', 'horses are')} no longer shared with you at ${stableName}.`
    : null;
}
