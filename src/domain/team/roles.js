export const ROLE_LABELS = { owner: 'Owner', member: 'Member', limited: 'Limited' };

export function isManager(membership) {
  return membership?.role === 'owner';
}

export function isStaff(membership) {
  return isManager(membership) || membership?.role === 'member';
}

export function canReadHorse(membership, horseId) {
  return isStaff(membership) || membership.sharedHorseIds.includes(horseId);
}
