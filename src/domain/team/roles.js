export const ROLE_LABELS = { owner: 'Owner', member: 'Member', limited: 'Limited' };

/** The role "owner" is assigned only through a transfer. */
export const ASSIGNABLE_ROLES = ['member', 'limited'];

export const ROLE_DESCRIPTIONS = {
  owner: 'Manages the team, sales and contacts, and sees everything.',
  member: 'Riders and hands: all horses, tasks and feeds.',
  limited: 'Vets and farriers: shared horses and own tasks only.',
};

export function isOwner(membership) {
  return membership?.role === 'owner';
}

export function isStaff(membership) {
  return isOwner(membership) || membership?.role === 'member';
}

export function canReadHorse(membership, horseId) {
  return isStaff(membership) || membership.sharedHorseIds.includes(horseId);
}

/** Returns those of `items` that have no `isAllowed(membership)`, or whose one is true. */
export function filterAllowed(items, membership) {
  return items.filter(({ isAllowed }) => !isAllowed || isAllowed(membership));
}
